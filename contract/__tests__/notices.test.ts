import * as v from 'valibot';
import { NoticesReplySchema } from '../notices';

test('a notice needs no km range, and one without an end time is dropped alone', () => {
  const notice = { id: 'fog', title: 'Fog', body: 'Slow down', validUntil: '2026-06-01T09:00:00+05:30' };
  const reply = [
    { ...notice, validUntil: null },
    { ...notice, fromChainage: null },
  ];
  expect(v.parse(NoticesReplySchema, reply)).toEqual([notice]);
});
