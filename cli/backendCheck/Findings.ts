import { printable } from '../road/words';

/** FAIL breaks the app or its privacy promise, WARN costs something, and note only informs. */
export type Verdict = 'ok' | 'note' | 'WARN' | 'FAIL';

export interface Finding {
  verdict: Verdict;
  /** The call that was checked. */
  subject: string;
  text: string;
}

export type Say = (verdict: Verdict, text: string) => void;

/** Thrown where nothing more about a call can be checked. */
export class CallFailure extends Error {}

/** Collects findings, and passes each on as it is made. */
export class Findings {
  readonly all: Finding[] = [];

  constructor(private readonly onFinding: (finding: Finding) => void) {}

  /** Runs the checks of one call. A CallFailure ends only those, as a FAIL, and gives undefined. */
  async about<T>(subject: string, check: (say: Say) => T | Promise<T>): Promise<T | undefined> {
    const say: Say = (verdict, text) => {
      // Findings quote the backend, whose text must not steer the terminal or start a line.
      const finding = { verdict, subject, text: printable(text) };
      this.all.push(finding);
      this.onFinding(finding);
    };
    try {
      return await check(say);
    } catch (error) {
      if (!(error instanceof CallFailure)) throw error;
      say('FAIL', error.message);
      return undefined;
    }
  }
}
