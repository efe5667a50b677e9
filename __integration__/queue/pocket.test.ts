import {
  fillForm,
  finish,
  kill,
  launch,
  newPhoneOf,
  report,
  setInFront,
  setOnline,
  startProcess,
} from './fakes/phone';
import { onWakeUp } from '@/core/background/tasks';
import { submitDraft } from '@/core/drafting/submitDraft';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { reportWithKey } from '@/stores/myReports';
import {
  backend,
  backendTime,
  incidents,
  postGapsInSeconds,
  requestsOf,
  treatUploads,
} from './fakes/backend';
import { pass, suspend, wake } from './fakes/clock';
import { device } from './fakes/device';
import { link } from './fakes/link';

const bodies = () => device.notifications.map(({ body }) => body);

function operatorSets(status, note) {
  const [incident] = incidents();
  incident.status = status;
  incident.actions.push({ status, note, at: new Date(backendTime()).toISOString() });
}

describe.each(['android', 'ios'])('on %s', (platform) => {
  beforeEach(async () => {
    await newPhoneOf(platform);
    await launch('textFirst');
  });

  test('a photo that hangs at half is restarted within 70 s', async () => {
    treatUploads('answer', 'hangAtHalf');
    await report('crash', 1);
    await pass(70 * SECOND_MS);

    expect(requestsOf('photo')).toHaveLength(2);
    expect(incidents()[0].photos).toHaveLength(1);
  });

  test('one that crawls at 10 kbit/s, and starves the probes, is left to finish', async () => {
    backend.kbitPerSecond = 10;
    backend.treats = ({ kind }) => (kind === 'probe' && requestsOf('probe').length % 2 ? 'hang' : 'answer');
    await report('crash', 1);
    await pass(5 * MINUTE_MS);

    expect(requestsOf('photo').map(({ state }) => state)).toEqual(['ended']);
  });

  test('a report that is refused out of sight says so, once', async () => {
    setOnline(false);
    await report('crash');
    await kill();
    setOnline(true);
    treatUploads({ status: 413 });
    await startProcess('textFirst', false);
    await finish(onWakeUp());
    expect(device.notifications).toMatchObject([
      {
        title: 'Not sent: Accident',
        body: 'The control centre has not received it yet. Edit it or try again.',
      },
    ]);

    device.notifications = [];
    await launch('textFirst');
    await pass(SECOND_MS);
    expect(device.notifications).toEqual([]);
  });

  test('a wake-up every minute does not hurry a server that is failing', async () => {
    backend.treats = () => ({ status: 500 });
    await report('crash');
    setInFront(false);
    for (let minute = 0; minute < 14; minute++) {
      await pass(MINUTE_MS);
      await finish(onWakeUp());
    }

    expect(postGapsInSeconds()).toEqual([30, 120, 600]);
  });

  test('a wake-up that cannot read the storage is followed by one that sends', async () => {
    setOnline(false);
    await report('crash');
    await kill();
    setOnline(true);
    device.storageFails = () => true;
    await startProcess('textFirst', false);
    await finish(onWakeUp());
    expect(device.wakeUpMinutes).toBe(1);

    device.storageFails = () => false;
    await finish(onWakeUp());
    expect(incidents()).toHaveLength(1);
  });

  test('a kill at each step of a wake-up neither swallows its news nor tells it twice', async () => {
    await report('crash');
    await pass(SECOND_MS);
    await kill();
    operatorSets('ACKNOWLEDGED', 'Seen');
    await pass(MINUTE_MS);
    operatorSets('TEAM_DISPATCHED', 'Crane coming');
    for (let killAt = 1; !device.isAlive; killAt++) {
      await startProcess('textFirst', false);
      device.stepsToKill = killAt;
      await finish(onWakeUp());
    }

    expect(bodies()).toEqual(['Seen\nCrane coming']);
  });
});

test('Android leaves a hung connection to its own time-out, since a cancelled one would be used again', async () => {
  await newPhoneOf('android');
  await launch('singlePost');
  treatUploads('hangAtHalf');
  await report('crash', 1);
  await pass(SECOND_MS);
  setOnline(false);
  setOnline(true);
  await pass(2 * MINUTE_MS);

  expect(requestsOf('post').map(({ state }) => state)).toEqual(['ended', 'ended']);
  expect(postGapsInSeconds()).toEqual([60]);
});

test('a look for a report that the app slept through is made again, and not taken for a failure', async () => {
  await newPhoneOf('android');
  await launch('bare');
  backend.treats = ({ kind }) => (kind === 'post' ? 'loseReply' : 'hang');
  const key = await report('crash');
  await pass(MINUTE_MS, () => requestsOf('lookUp').length > 0);
  setInFront(false);
  suspend();
  await pass(3 * MINUTE_MS);
  backend.treats = () => 'answer';
  wake();
  await pass(MINUTE_MS);

  expect(incidents()).toHaveLength(1);
  expect(reportWithKey(key).receipt.ref).toBe('R1');
});

describe('iOS takes over a report', () => {
  beforeEach(async () => {
    await newPhoneOf('ios');
    await launch('textFirst');
  });

  async function sleepUntilTheLinkIsBack() {
    await pass(3 * SECOND_MS);
    suspend();
    backend.treats = () => 'answer';
    setOnline(true);
    await pass(MINUTE_MS);
  }

  test('that is saved just after the app has left', async () => {
    setOnline(false);
    await fillForm('crash');
    void submitDraft();
    setInFront(false);
    await sleepUntilTheLinkIsBack();

    expect(incidents()).toHaveLength(1);
  });

  test('that is being looked for on a dead link as the app leaves', async () => {
    backend.treats = ({ isUpload }) => (isUpload ? 'drop' : 'hang');
    await report('crash');
    await pass(MINUTE_MS, () => requestsOf('lookUp').length > 0);
    link.isUp = false;
    setInFront(false);
    await sleepUntilTheLinkIsBack();

    expect(incidents()).toHaveLength(1);
  });
});

describe('iOS, with no signal and a backend that ignores the key', () => {
  let key;
  beforeEach(async () => {
    await newPhoneOf('ios');
    await launch('bare');
    setOnline(false);
    key = await report('crash', 2);
    setInFront(false);
    await pass(3 * SECOND_MS);
  });

  test('takes the report over as the app leaves, and delivers it while the app sleeps', async () => {
    suspend();
    await pass(HOUR_MS);
    setOnline(true);
    await pass(MINUTE_MS);

    expect(incidents()).toMatchObject([{ photos: ['crash photo 1', 'crash photo 2'] }]);
  });

  test('is still delivering it after a kill, and the next launch waits for it', async () => {
    await kill();
    backend.kbitPerSecond = 50;
    setOnline(true);
    await launch('bare');
    await pass(10 * MINUTE_MS);

    expect(requestsOf('post')).toHaveLength(1);
    expect(reportWithKey(key).receipt.ref).toBe('R1');
  });
});
