/** A phone has them with its first screen. */
export const loadIcons = async (): Promise<void> => undefined;
