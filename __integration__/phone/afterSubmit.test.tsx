import { Share } from 'react-native';
import {
  fillReport,
  find,
  findText,
  launch,
  screen,
  setConnected,
  shows,
  tap,
  type,
  until,
} from '../../testing/phone/app';
import { freshPhoneEachTest } from '../../testing/phone/freshPhoneEachTest';
import { phone } from '../../testing/phone/phone';
import { shippedRoad } from '../../testing/roads';

const standIn = freshPhoneEachTest();
const MAP_LINK = /\nhttps:\/\/www\.google\.com\/maps\/search\/\?api=1&query=12\.57\d+,77\.01\d+$/;

async function shared(testId) {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tap(testId);
  const [{ message }] = share.mock.lastCall;
  share.mockRestore();
  return message;
}

test("a queued report goes to the phone's SMS composer and share sheet, and stays queued", async () => {
  await standIn.setRoad({ ...shippedRoad(), smsNumber: '56070' });
  await launch();
  await fillReport('FIRE');
  await type('report-phone', '9000000000');
  setConnected(false);
  await tap('report-submit', 'report-sms');
  await until(() =>
    expect(phone.composed).toEqual([[['56070'], expect.stringMatching(/^FIRE on .*km 84\.0/)]]),
  );
  await find('report-queued');

  phone.hasSmsApp = false;
  await tap('report-sms');
  await findText(/The SMS didn't open/);
  await shows('report-sms-text', phone.composed[0][1]);

  const text = await shared('report-share');
  expect(text).toMatch(
    /^Fire · Bengaluru–Mysuru.*\nkm 84\.0, between Maddur.*\n.*\d\d:\d\d\nStatus: Queued\n/,
  );
  expect(text).toContain('has not received it yet');
  expect(text).toMatch(MAP_LINK);
  expect(text).not.toContain('9000000000');

  setConnected(true);
  await find('report-ref');
  const [{ ref }] = await standIn.incidents();
  await tap('sos-open');
  await shows('sos-ref', ref);
  const fromSos = await shared('sos-share');
  expect(fromSos).toMatch(
    new RegExp(`Mysuru Expressway[^]*km 84\\.0[^]*Submitted\nReference number: ${ref}`),
  );
  expect(fromSos).toMatch(MAP_LINK);
});

test('"Delete my local data" erases messages, and one that is being typed', async () => {
  await launch();
  await fillReport('BREAKDOWN');
  await tap('report-submit');
  await find('report-ref');
  setConnected(false);
  await tap('report-write', 'message-phrase-shoulder');
  await shows('message-state', 'Waiting for a signal');
  await type('message-text', 'Red truck');
  const stored = () => [...phone.storage.values()].join();
  await until(() => expect(stored()).toMatch(/(?=.*shoulder)(?=.*Red truck)/));

  await tap('back', 'settings-open', 'settings-delete');
  await findText(/1 report is unsent, or partly so/);
  await tap('confirm');
  await findText('Your data was deleted');
  expect(stored()).not.toMatch(/shoulder|Red truck/);
});

test("the spec's bare backend gets no message box or vehicle form, and a call stands in their place", async () => {
  await standIn.setFaults({ bare: true });
  await launch();
  await fillReport('BREAKDOWN');
  await tap('report-submit');
  await find('report-ref');
  expect(screen.queryAllByTestId(/report-write|find-me/)).toEqual([]);

  await tap('report-done', 'incident-row', 'message-call');
  await findText(`Call the control centre and quote ${(await standIn.incidents())[0].ref}.`);
  await until(() => expect(phone.openedUrls).toEqual(['tel:1033']));
  expect(screen.queryByTestId('message-text')).toBeNull();
});
