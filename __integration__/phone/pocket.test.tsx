import { Platform } from 'react-native';
import {
  fillReport,
  find,
  launch,
  leaveApp,
  open,
  setConnected,
  settle,
  shows,
  startWithoutScreen,
  tap,
  until,
  wakeUp,
} from '../../testing/phone/app';
import { passTime } from '../../testing/phone/clock';
import { filesIn } from '../../testing/phone/fakes/fileSystem';
import { freshPhoneEachTest } from '../../testing/phone/freshPhoneEachTest';
import { phone } from '../../testing/phone/phone';
import { drawnPhoto } from '../../testing/photos';

const standIn = freshPhoneEachTest();
const ofType = async (type) => (await standIn.incidents()).filter((incident) => incident.type === type);

async function submitWithNoSignal(type) {
  await standIn.setFaults({ bare: true });
  await launch();
  await fillReport(type, [await drawnPhoto({ width: 160, height: 120 }).toBuffer()]);
  setConnected(false);
  await tap('report-submit');
  await find('report-queued');
  await until(() =>
    expect([phone.prompts.at(-1), phone.wakeUpTask?.options]).toEqual([
      'notifications',
      { minimumInterval: 1 },
    ]),
  );
}

test('locked with no signal, a report goes once when it returns, and each change is told until it is closed', async () => {
  await submitWithNoSignal('BREAKDOWN');
  expect(phone.awakeTags.size).toBe(1);
  leaveApp();
  await settle();
  await startWithoutScreen();
  setConnected(true);
  // iOS was handed the upload as the app left. Android has to wake the app.
  if (Platform.OS === 'ios') await until(async () => expect(await ofType('BREAKDOWN')).toHaveLength(1));
  await wakeUp();

  const [incident, ...others] = await ofType('BREAKDOWN');
  expect([incident.photoUrls.length, others, filesIn('documents')]).toEqual([1, [], []]);
  expect(phone.notified).toMatchObject([{ title: `Submitted: Breakdown · ${incident.ref}` }]);

  await standIn.setStatus(incident.id, 'RESOLVED', 'Towed away');
  passTime(60_000);
  await startWithoutScreen();
  await wakeUp();
  expect(phone.notified.slice(1)).toMatchObject([
    { title: `Resolved: Breakdown · ${incident.ref}`, body: 'Towed away' },
  ]);
  expect(phone.wakeUpTask).toBeUndefined();
});

test('opened halfway through a task that started with no screen, it has one sender and one incident', async () => {
  await submitWithNoSignal('FIRE');
  let releaseReply;
  phone.beforeReply = ({ method }) => method === 'POST' && new Promise((resolve) => (releaseReply = resolve));
  Object.assign(phone, { appState: 'background', isConnected: true });
  const provideRoot = await startWithoutScreen();
  const task = wakeUp();
  await until(() => expect(releaseReply).toBeDefined());

  await open(provideRoot);
  releaseReply();
  await task;
  await tap('tab-history');
  await shows('incident-status', 'Submitted');
  expect(phone.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  expect(await ofType('FIRE')).toHaveLength(1);
});
