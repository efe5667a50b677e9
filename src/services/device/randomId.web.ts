// Browsers keep randomUUID from pages on plain http, such as the demo opened from another device.
export function randomId(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot) => {
    const nibble = crypto.getRandomValues(new Uint8Array(1))[0]! & 0xf;
    return (slot === 'x' ? nibble : (nibble & 0x3) | 0x8).toString(16);
  });
}
