// Each record of a reply, as the contract has it and as the app reads it.
import * as v from 'valibot';
import { LatLngSchema, maybe } from '../../contract/fields';
import { PublicIncidentSchema, ReceiptSchema } from '../../contract/incidents';
import { MessageReceiptSchema } from '../../contract/messages';
import { NoticeSchema } from '../../contract/notices';
import * as contract from '../../contract/reference';
import { PAIR_RATE_FIELDS, RATE_FIELDS } from '../../contract/replies/fares';
import {
  IncidentReplySchema,
  MessageReceiptReplySchema,
  ReceiptReplySchema,
} from '../../contract/replies/incidents';
import { NoticeReplySchema } from '../../contract/replies/notices';
import * as app from '../../contract/replies/reference';

export const INCIDENT = { strict: PublicIncidentSchema, tolerant: IncidentReplySchema };
export const RECEIPT = { strict: ReceiptSchema, tolerant: ReceiptReplySchema };
export const MESSAGE_RECEIPT = { strict: MessageReceiptSchema, tolerant: MessageReceiptReplySchema };
export const NOTICE = { strict: NoticeSchema, tolerant: NoticeReplySchema };

export const REFERENCE_LISTS = {
  interchanges: { strict: contract.InterchangeSchema, tolerant: app.InterchangeReply },
  plazas: { strict: contract.PlazaSchema, tolerant: app.PlazaReply },
  rates: { strict: contract.RateSchema, tolerant: v.object(RATE_FIELDS) },
  pairRates: { strict: contract.PairRateSchema, tolerant: v.object(PAIR_RATE_FIELDS) },
  segments: { strict: contract.SegmentSchema, tolerant: app.SegmentReply },
  amenities: { strict: contract.AmenitySchema, tolerant: app.AmenityReply },
  contacts: { strict: contract.ContactSchema, tolerant: app.ContactReply },
  line: { strict: LatLngSchema, tolerant: app.PointReply },
};

/** The reference apart from the rows of its lists. */
export const REFERENCE = {
  strict: v.object({
    ...contract.ReferenceSchema.entries,
    ...v.entriesFromList(Object.keys(REFERENCE_LISTS), app.UnreadRows),
    ...v.entriesFromList(['pairRates', 'line'], maybe(app.UnreadRows)),
  }),
  tolerant: app.ServedReferenceSchema,
};

export type Incident = v.InferOutput<typeof INCIDENT.tolerant>;
export type Receipt = v.InferOutput<typeof RECEIPT.tolerant>;
