import { test as base, expect } from '@playwright/test';
import { startStandIn, type StandIn, type StandInOptions } from '../../testing/standIn';
import { App } from './App';

/** Each test has its own stand-in, set up by `test.use({ backend })`, and fails on any uncaught error in the page. */
export const test = base.extend<{ backend: StandInOptions; standIn: StandIn; app: App }>({
  backend: [{}, { option: true }],
  async standIn({ backend }, provide) {
    const standIn = await startStandIn(backend);
    await provide(standIn);
    await standIn.stop();
  },
  async app({ page, standIn }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await provide(new App(page, standIn));
    expect(errors).toEqual([]);
  },
});

export { expect };
