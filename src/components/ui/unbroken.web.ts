import { createElement, type ReactNode } from 'react';
import { wholeParts } from './wholeParts';

const style = { display: 'inline-block', maxWidth: '100%' };

/** A box moves to the next line whole, and leaves the text as it is for copying and searching. */
export const unbroken = (text: ReactNode): ReactNode =>
  wholeParts(text)?.map((part, key) => (key % 2 ? createElement('span', { key, style }, part) : part)) ??
  text;
