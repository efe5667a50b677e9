import * as v from 'valibot';
import { Finite, Id, Instant, maybe } from './fields';

export const NoticeSchema = v.object({
  id: Id,
  title: v.string(),
  titleHi: maybe(v.string()),
  body: v.string(),
  bodyHi: maybe(v.string()),
  fromChainage: maybe(Finite),
  toChainage: maybe(Finite),
  validUntil: Instant,
});

export type Notice = v.InferOutput<typeof NoticeSchema>;
