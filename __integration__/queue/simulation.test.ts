import { BACKEND_KINDS } from './fakes/phone';
import { simulate } from './simulation';

const RUNS = Number(process.env.QUEUE_RUNS ?? 100);
const FIRST_SEED = Number(process.env.QUEUE_SEED ?? 1);
const KINDS = process.env.QUEUE_BACKEND?.split(',') ?? BACKEND_KINDS;

test.each(KINDS)(
  `over ${RUNS} random runs against a %s backend, nothing is lost but to an identical report, and nothing is doubled where the list could be read`,
  async (kind) => {
    const broken = [];
    const totals = {};
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
      const { faults, ...counts } = await simulate(seed, kind);
      if (faults.length > 0) broken.push(`seed ${seed}: ${faults.join(', ')}`);
      for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    }

    if (process.env.QUEUE_RUNS)
      console.log(JSON.stringify({ kind, runs: RUNS, ...totals, broken: broken.length }));
    expect(broken.slice(0, 10)).toEqual([]);
    // Guards against runs that pass by sending nothing. One seed alone may do that.
    expect(totals.reports).toBeGreaterThanOrEqual(RUNS - 1);
  },
  60_000 + RUNS * 300,
);
