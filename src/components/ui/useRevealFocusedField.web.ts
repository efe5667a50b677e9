// A browser keeps the focused field in view by itself, so the page need not be measured.
export const useRevealFocusedField = (): undefined => undefined;
