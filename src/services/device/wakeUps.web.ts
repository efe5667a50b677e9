// Nothing wakes a page that has been closed.

export const SENDS_WHEN_CLOSED = 'never';
export const askForWakeUps = async (): Promise<void> => undefined;
