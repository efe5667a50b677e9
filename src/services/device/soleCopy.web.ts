/** Two tabs would overwrite each other's reports, so the newest takes over and the other is told. */
export function becomeSoleCopy(onReplaced: () => void): Promise<void> {
  return new Promise((resolve) => {
    // Browsers keep locks from pages on plain http, such as the demo opened from another device.
    if (!navigator.locks) return resolve();
    navigator.locks
      .request('expressway', { steal: true }, () => new Promise(() => resolve()))
      .catch(onReplaced);
  });
}

export const takeOverAgain = (): void => window.location.reload();
