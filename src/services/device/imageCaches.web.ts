// expo-image keeps no cache of its own in a browser, and would add itself to the first download.
export const clearImageCaches = async (): Promise<void> => undefined;
