import * as v from 'valibot';
import { LooseFinite, LooseId, LooseInstant, LooseText, orBlank } from './fields';

export const NoticeReplySchema = v.object({
  id: LooseId,
  title: LooseText,
  titleHi: orBlank(LooseText),
  body: v.nullish(LooseText, ''),
  bodyHi: orBlank(LooseText),
  fromChainage: orBlank(LooseFinite),
  toChainage: orBlank(LooseFinite),
  validUntil: LooseInstant,
});
