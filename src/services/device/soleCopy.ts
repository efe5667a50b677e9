/** Resolves once this is the only running copy of the app. A phone never runs two. */
export const becomeSoleCopy = async (_onReplaced: () => void): Promise<void> => undefined;

export const takeOverAgain = (): void => undefined;
