// Nothing wakes a page that has been closed.

export const WAKE_UP_MS = 0;
export const SENDS_WHEN_CLOSED = 'never';
export const defineWakeUp = (): void => undefined;
export const askForWakeUps = async (): Promise<void> => undefined;
