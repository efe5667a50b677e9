import * as v from 'valibot';
import { incident, incidentOnWire, minutesPastNoon } from '../../src/domain/__tests__/support';
import { Instant } from '../fields';
import { IncidentReplySchema, ReceiptReplySchema } from '../replies/incidents';
import { NoticeReplySchema } from '../replies/notices';

test.each([
  [{ lat: '12.5', chainageKm: ' 50.0' }, {}],
  [
    { id: 7, ref: 1007 },
    { id: '7', ref: '1007' },
  ],
  [{ type: 'fire', status: 'Team dispatched', direction: 'up' }, { status: 'TEAM_DISPATCHED' }],
  [
    { status: 'ON_HOLD', type: 'FLOOD' },
    { status: 'UNKNOWN', type: 'OTHER' },
  ],
  [
    { direction: '', chainageKm: '' },
    { direction: undefined, chainageKm: undefined },
  ],
  [
    { direction: 'north', updatedAt: null },
    { direction: undefined, updatedAt: undefined },
  ],
  [{ photoUrls: [null, 'a.jpg', ''], actions: '' }, { photoUrls: ['a.jpg'] }],
  [{ createdAt: '2026-06-01 17:30:00' }, { createdAt: '2026-06-01T17:30:00+05:30' }],
  [{ createdAt: '2026-06-01T12:00:00.123456+00' }, { createdAt: '2026-06-01T12:00:00.123+00:00' }],
])('an incident with %j is read rightly', (spelt, read) => {
  expect(incident(spelt)).toEqual({ ...incident(), ...read });
});

test.each([{ createdAt: 'yesterday' }, { lat: '' }, { lng: '0x10' }, { id: null }])(
  'one with %j cannot be read',
  (spelt) => {
    expect(v.is(IncidentReplySchema, incidentOnWire(spelt))).toBe(false);
  },
);

test('a notice needs no km range, but does need an end', () => {
  const notice = { id: 'fog', title: 'Fog', body: 'Slow down', validUntil: '2026-06-01T09:00:00+05:30' };
  expect(v.parse(NoticeReplySchema, { ...notice, fromChainage: '', toChainage: '9' })).toEqual({
    ...notice,
    toChainage: 9,
  });
  expect(v.is(NoticeReplySchema, { ...notice, validUntil: null })).toBe(false);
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

test('an action keeps whatever can be read of it, and one with nothing is dropped alone', () => {
  const good = { status: 'ACKNOWLEDGED', at: minutesPastNoon(1) };
  expect(incident({ actions: [{ note: 'Which side?', at: 'now' }, {}, good] }).actions).toEqual([
    { note: 'Which side?' },
    good,
  ]);
});

test.each([
  [{ id: 'i1', ref: 'R1', status: 'SUBMITTED' }, true],
  [{ id: 'i1', ref: 'R1', status: 'NEW' }, true],
  [{ id: 7, ref: 7, status: 'submitted' }, true],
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
