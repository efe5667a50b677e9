import { toJsonSchemaDefs, type JsonSchema } from '@valibot/to-json-schema';
import { ErrorReplySchema, LatLngSchema } from '../../contract/fields';
import {
  IncidentActionSchema,
  NewIncidentSchema,
  PublicIncidentSchema,
  ReceiptSchema,
} from '../../contract/incidents';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_PHOTO_BYTES,
  MAX_PHOTOS,
} from '../../contract/limits';
import { MessageReceiptSchema, NewMessageSchema } from '../../contract/messages';
import { NoticeSchema } from '../../contract/notices';
import {
  AmenitySchema,
  ContactSchema,
  InterchangeSchema,
  MESSAGES_FEATURE,
  PairRateSchema,
  PHOTO_UPLOAD_FEATURE,
  PlazaSchema,
  RateSchema,
  ReferenceSchema,
  SegmentSchema,
} from '../../contract/reference';

const CONTRACT = {
  Reference: ReferenceSchema,
  Interchange: InterchangeSchema,
  TollPlaza: PlazaSchema,
  TollRate: RateSchema,
  PairRate: PairRateSchema,
  Segment: SegmentSchema,
  Amenity: AmenitySchema,
  ContactNumber: ContactSchema,
  LatLng: LatLngSchema,
  NewIncident: NewIncidentSchema,
  Receipt: ReceiptSchema,
  Incident: PublicIncidentSchema,
  IncidentAction: IncidentActionSchema,
  NewMessage: NewMessageSchema,
  MessageReceipt: MessageReceiptSchema,
  Notice: NoticeSchema,
  Error: ErrorReplySchema,
};
type SchemaName = keyof typeof CONTRACT;

export const schemaRef = (name: string): { $ref: string } => ({ $ref: `#/components/schemas/${name}` });

/** Marks a call, header or field that a backend may do without. */
export const addition = (description: string) => ({
  description: `Optional addition. ${description}`,
  'x-optional-addition': true,
});

export const JPEG = {
  contentMediaType: 'image/jpeg',
  description: `A JPEG of at most ${MAX_PHOTO_BYTES} bytes.`,
};

const rupees = (what: string) => ({ description: `Rupees for ${what}.` });
const coordinate = { description: 'To 6 decimals. Keep them all: the app knows its own report by them.' };
const effectiveFrom = { description: 'The latest rate whose date has come, in India, applies.' };

/** What the contract's types alone do not say. */
const FIELD_NOTES: Partial<Record<SchemaName, Record<string, object>>> = {
  Reference: {
    version: { description: 'Changes whenever the data does.' },
    name: addition('The road’s name.'),
    attribution: addition('The credit for the data, shown in Settings.'),
    demo: addition('When true, the app labels the road as demo data.'),
    towards: addition('The place that each direction leads to. UP is increasing chainage.'),
    line: addition('The road’s centre line, on to which positions are snapped.'),
    monthlyTripCap: addition('The one-way journeys that a monthly pass covers.'),
    annualPass: addition('The annual pass for cars.'),
    pairRates: addition('Fares by entry and exit, for a road that charges so.'),
    smsNumber: addition('Takes the SMS that a reporter with no data sends.'),
    features: addition(
      `List "${PHOTO_UPLOAD_FEATURE}" to be sent photos one by one, and "${MESSAGES_FEATURE}" to let reporters write.`,
    ),
  },
  TollPlaza: {
    direction: addition('The plaza charges only journeys that set out this way. Absent means BOTH.'),
  },
  TollRate: {
    single: rupees('one crossing'),
    returnTrip: rupees('both ways within 24 hours'),
    monthly: rupees('a monthly pass'),
    effectiveFrom,
  },
  PairRate: {
    entryId: {
      description: 'An interchange. The row serves both directions, unless the reverse has its own.',
    },
    exitId: { description: 'An interchange.' },
    single: rupees('one journey'),
    returnTrip: rupees('both ways within 24 hours. Without it a return costs both singles'),
    monthly: rupees('a monthly pass. Without it there is no pass'),
    effectiveFrom,
  },
  Amenity: { side: { description: 'LHS is the side of the UP carriageway.' } },
  NewIncident: {
    lat: coordinate,
    lng: coordinate,
    chainageKm: { description: 'Left out when the reporter is off the road. 0 is a real km marker.' },
    description: { maxLength: MAX_DESCRIPTION_LENGTH },
    callbackPhone: { description: 'Never part of a public record.' },
    observedAt: addition('When the report was started, which may be long before it arrives.'),
    photos: { type: 'array', maxItems: MAX_PHOTOS, items: JPEG },
  },
  NewMessage: {
    text: { maxLength: MAX_MESSAGE_LENGTH },
    writtenAt: { description: 'When it was written, which may be long before it arrives.' },
  },
  Incident: { photoUrls: { description: 'Absolute, or relative to the backend.' } },
};

function annotated(name: SchemaName, schema: JsonSchema): object {
  const notes = FIELD_NOTES[name] ?? {};
  const generated = (schema.properties ?? {}) as Record<string, object>;
  const properties = Object.keys({ ...generated, ...notes }).map((field) => [
    field,
    {
      ...generated[field],
      ...(field.endsWith('Hi') ? addition(`The Hindi for ${field.slice(0, -2)}.`) : notes[field]),
    },
  ]);
  return { ...schema, properties: Object.fromEntries(properties) };
}

/** The contract's schemas as JSON Schema, by name. */
export function componentSchemas(): Record<string, object> {
  const schemas = toJsonSchemaDefs(CONTRACT, {
    target: 'draft-2020-12',
    typeMode: 'input',
    // JSON has no infinity, and JSON Schema cannot run a function.
    ignoreActions: ['finite', 'check'],
    overrideRef: ({ referenceId }) => schemaRef(referenceId).$ref,
  });
  return Object.fromEntries(
    Object.entries(schemas).map(([name, schema]) => [name, annotated(name as SchemaName, schema)]),
  );
}
