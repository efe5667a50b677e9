import { BACKEND_KINDS, finish, launch, newPhone, photosOf, report } from './fakes/phone';
import { waitingPhotos } from '@/domain/outbox/ownReport';
import { MINUTE_MS } from '@/domain/time';
import { editRefusedReport } from '@/core/outbox/reportActions';
import { currentDraft } from '@/stores/draft';
import { allReports } from '@/stores/myReports';
import { backend, requestsOf } from './fakes/backend';
import { pass } from './fakes/clock';
import { device } from './fakes/device';
import { createReporter } from './reporter';

/** Plays the story with a kill at step 1, then 2, and so on until it ends alive. Gives the number of kills. */
async function killAtEachStep(story) {
  for (let killAt = 1; ; killAt++) {
    await newPhone();
    if (!(await story(killAt))) return killAt - 1;
  }
}

describe.each(BACKEND_KINDS)('with a %s backend', (kind) => {
  test.each([
    ['on a good link', () => 'answer'],
    ['when the first reply is lost', () => (requestsOf('post').length === 1 ? 'loseReply' : 'answer')],
  ])('a kill at each step %s leaves one incident with every photo, and no stray file', async (_, treats) => {
    const kills = await killAtEachStep(async (killAt) => {
      const reporter = createReporter();
      backend.treats = treats;
      await launch(kind);
      device.stepsToKill = killAt;
      await reporter.report(3);
      await pass(MINUTE_MS, () => !device.isAlive);
      const wasKilled = !device.isAlive;
      expect({ killAt, faults: (await reporter.audit(kind)).faults }).toEqual({ killAt, faults: [] });
      return wasKilled;
    });
    expect(kills).toBeGreaterThan(40);
  });
});

test('a kill at each step of editing a refused report leaves either it or its draft, with every photo', async () => {
  const kills = await killAtEachStep(async (killAt) => {
    backend.treats = () => ({ status: 422 });
    await launch('textFirst');
    const key = await report('crash', 2);
    await pass(MINUTE_MS);
    device.stepsToKill = killAt;
    await finish(editRefusedReport(key));
    const wasKilled = !device.isAlive;

    device.stepsToKill = Infinity;
    await launch('textFirst');
    expect(allReports().length + Number(!!currentDraft())).toBe(1);
    const names = currentDraft()?.photos ?? allReports().flatMap(waitingPhotos);
    expect(names.map((name) => device.files.full.get(name))).toEqual(photosOf('crash', 2));
    return wasKilled;
  });
  expect(kills).toBeGreaterThan(4);
});
