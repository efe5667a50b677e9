import * as v from 'valibot';
import { Finite, Id, Instant, maybe, rowsThatParse } from './fields';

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

export const NoticesReplySchema = rowsThatParse(NoticeSchema);

export type Notice = v.InferOutput<typeof NoticeSchema>;
