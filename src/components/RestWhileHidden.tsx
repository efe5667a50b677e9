import type { ReactNode } from 'react';

/** A phone keeps the layout of a screen that is not on show, so there is nothing to do. See the web twin. */
export const RestWhileHidden = ({ children }: { children: ReactNode }): ReactNode => children;
