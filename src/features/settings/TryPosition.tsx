/** Only the web demo offers a pretend position. */
export const TryPosition = (): null => null;
