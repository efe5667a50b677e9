import { BACKEND_KINDS } from './fakes/phone';
import { simulate } from './simulation';

const RUNS = Number(process.env.QUEUE_RUNS ?? 1_000);
const FIRST_SEED = Number(process.env.QUEUE_SEED ?? 1);

test(
  `over ${RUNS} random runs no report is lost or duplicated, and no photo is missing or orphaned`,
  async () => {
    const broken = [];
    const totals = { kills: 0, reports: 0, photos: 0 };
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
      const run = await simulate(seed, BACKEND_KINDS[seed % BACKEND_KINDS.length]);
      if (run.faults.length > 0) broken.push(`seed ${seed}: ${run.faults.join(', ')}`);
      for (const count of Object.keys(totals)) totals[count] += run[count];
    }

    if (process.env.QUEUE_RUNS) console.log({ runs: RUNS, ...totals, broken: broken.length });
    expect({ broken: broken.length, first: broken.slice(0, 5) }).toEqual({ broken: 0, first: [] });
    // Guards against runs that pass by sending nothing. One seed alone may do that.
    expect(totals.reports).toBeGreaterThanOrEqual(RUNS - 1);
  },
  60_000 + RUNS * 200,
);
