import { test as base, expect } from '@playwright/test';
import { startStandIn, type StandIn, type StandInOptions } from '../../testing/standIn';
import { App } from './App';

/** Each test has its own stand-in, set up by `test.use({ backend })`, and fails on any error in the page. */
export const test = base.extend<{ backend: StandInOptions; isBare: boolean; standIn: StandIn; app: App }>({
  backend: [{}, { option: true }],
  isBare: [false, { option: true }],
  async standIn({ backend, isBare }, provide) {
    const standIn = await startStandIn({ bare: isBare, loose: isBare, ...backend });
    await provide(standIn);
    await standIn.stop();
  },
  async app({ page, standIn }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    // React logs what a screen's guard has caught.
    page.on(
      'console',
      (line) => /^(Type|Range|Reference)?Error\b/.test(line.text()) && errors.push(line.text()),
    );
    await provide(new App(page, standIn));
    expect(errors).toEqual([]);
  },
});

export { expect };
