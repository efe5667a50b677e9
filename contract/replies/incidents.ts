// The app's reading of incidents. A newer backend may add statuses and types, which show neutrally.
import * as v from 'valibot';
import { DIRECTIONS } from '../fields';
import { INCIDENT_TYPES, SERVER_STATUSES } from '../incidents';
import {
  LooseFinite,
  LooseId,
  LooseInstant,
  LooseText,
  looseEnum,
  looseLatLng,
  orBlank,
  readRow,
} from './fields';

const knownOr = <const Known extends readonly string[], const Other extends string>(
  known: Known,
  other: Other,
) => {
  const schema = looseEnum(known);
  return v.pipe(
    v.string(),
    v.transform((text): Known[number] | Other =>
      known.includes(text) ? text : (readRow(schema, text) ?? other),
    ),
  );
};

const whatCanBeRead = <S extends v.GenericSchema>(schema: S) =>
  v.optional(
    v.pipe(
      v.unknown(),
      v.transform((list): v.InferOutput<S>[] =>
        Array.isArray(list) ? list.flatMap((item) => readRow(schema, item) ?? []) : [],
      ),
    ),
    [],
  );

const Status = knownOr(SERVER_STATUSES, 'UNKNOWN');

export const ReceiptReplySchema = v.object({ id: LooseId, ref: LooseId, status: Status });

export const MessageReceiptReplySchema = v.object({ id: LooseId });

/** An operator's note is worth showing whatever else is wrong with its action. */
const ActionReplySchema = v.pipe(
  v.object({
    at: orBlank(LooseInstant),
    status: orBlank(Status),
    note: orBlank(LooseText),
    noteHi: orBlank(LooseText),
  }),
  v.check(({ status, note }) => status !== undefined || note !== undefined),
);

export const IncidentReplySchema = v.object({
  ...ReceiptReplySchema.entries,
  type: knownOr(INCIDENT_TYPES, 'OTHER'),
  ...looseLatLng,
  chainageKm: orBlank(LooseFinite),
  direction: orBlank(looseEnum(DIRECTIONS)),
  description: orBlank(LooseText),
  photoUrls: whatCanBeRead(v.pipe(v.string(), v.nonEmpty())),
  actions: whatCanBeRead(ActionReplySchema),
  createdAt: LooseInstant,
  updatedAt: orBlank(LooseInstant),
});

export type Receipt = v.InferOutput<typeof ReceiptReplySchema>;
export type IncidentAction = v.InferOutput<typeof ActionReplySchema>;
export type Incident = v.InferOutput<typeof IncidentReplySchema>;
export type IncidentStatus = Incident['status'];
