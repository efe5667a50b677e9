import type { ReactNode } from 'react';
import { wholeParts } from './wholeParts';

const joined = (part: string): string => part.replace(/ /g, '\u00a0').replace(/[-/]/g, '$&\u2060');

/** Keeps figures and references on one line, with no-break spaces and word joiners. */
export const unbroken = (text: ReactNode): ReactNode =>
  wholeParts(text)
    ?.map((part, index) => (index % 2 ? joined(part) : part))
    .join('') ?? text;
