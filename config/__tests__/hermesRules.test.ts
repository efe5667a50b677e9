import { Linter } from 'eslint';
import rules from '../hermesRules';

const faultsIn = (code) => new Linter().verify(code, { rules }).map(({ message }) => message);

test.each([
  'rows.toSorted()',
  'Object.groupBy(rows, typeOf)',
  'byKey.values().filter(isOpen)',
  'text.matchAll(pattern).map(first)',
  'new Intl.RelativeTimeFormat()',
  'new FinalizationRegistry(forget)',
  'signal.throwIfAborted()',
])('lint refuses %s', (code) => expect(faultsIn(code)).toEqual([expect.stringContaining('Hermes')]));

test.each([
  'rows.toReversed().at(-1)',
  'Object.values(byKey).filter(isOpen)',
  '[...byKey.values()].map(first)',
])('lint allows %s', (code) => expect(faultsIn(code)).toEqual([]));
