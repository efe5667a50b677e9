import * as v from 'valibot';
import { incident, incidentOnWire, minutesPastNoon } from '../../src/domain/__tests__/support';
import { Instant } from '../fields';
import { FeedReplySchema, ReceiptReplySchema } from '../incidents';

test('H4: an unknown status or type shows neutrally, and a malformed row is dropped alone', () => {
  const reply = [
    incidentOnWire({ id: 'a', status: 'ON_HOLD' }),
    incidentOnWire({ id: 'bad', createdAt: 'yesterday' }),
    null,
    incidentOnWire({ id: 'b', type: 'FLOOD' }),
  ];
  expect(v.parse(FeedReplySchema, reply)).toMatchObject([
    { id: 'a', status: 'UNKNOWN' },
    { id: 'b', type: 'OTHER' },
  ]);
});

test('a feed that is not a list is no feed, rather than an empty one', () => {
  expect([null, {}, ''].map((reply) => v.is(FeedReplySchema, reply))).toEqual([false, false, false]);
});

test('null is absent, km 0 is kept, and private fields are never read', () => {
  const parsed = incident({
    chainageKm: 0,
    direction: null,
    actions: null,
    photoUrls: null,
    callbackPhone: '9000000000',
  });
  expect(parsed).toEqual({
    ...incidentOnWire(),
    chainageKm: 0,
    direction: undefined,
    actions: [],
    photoUrls: [],
  });
});

test('a malformed action is dropped alone', () => {
  const good = { status: 'ACKNOWLEDGED', at: minutesPastNoon(1) };
  expect(incident({ actions: [{ status: 'RESOLVED' }, good] }).actions).toEqual([good]);
});

test.each([
  [{ id: 'i1', ref: 'R1', status: 'SUBMITTED' }, true],
  [{ id: 'i1', ref: 'R1', status: 'NEW' }, true],
  [{ id: 'i1', ref: '', status: 'SUBMITTED' }, false],
  [{ id: 'i1', ref: 'R1' }, false],
  [null, false],
])('whether %j is a receipt is %s', (reply, isReceipt) => {
  expect(v.is(ReceiptReplySchema, reply)).toBe(isReceipt);
});

test.each([
  ['2026-06-01T18:45Z', true],
  ['2026-06-02T00:10:00.123456+05:30', true],
  ['2026-06-02T00:10:00-0800', true],
  ['2026-06-02T00:10:00', false],
  ['2026-06-02T25:10:00Z', false],
])('whether %s is an instant is %s', (text, isInstant) => {
  expect(v.is(Instant, text)).toBe(isInstant);
});
