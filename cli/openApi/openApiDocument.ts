import { join } from 'node:path';
import { IDEMPOTENCY_HEADER, INSTALL_ID_HEADER } from '../../contract/incidents';
import {
  FEED_DAYS,
  LONGEST_READ_MS,
  MAX_MESSAGES,
  MAX_PHOTOS,
  MAX_REFERENCE_BYTES,
  READ_TIMEOUT_MS,
  SINCE_STEP_MS,
} from '../../contract/limits';
import { MESSAGES_FEATURE, PHOTO_UPLOAD_FEATURE } from '../../contract/reference';
import { version } from '../../package.json';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { PACKAGE_ROOT } from '../packageRoot';
import { addition, componentSchemas, JPEG, schemaRef } from './schemas';

export const OPENAPI_PATH = join(PACKAGE_ROOT, 'docs/openapi.json');

const UUID = { type: 'string', format: 'uuid' };
const listOf = (name: string) => ({ type: 'array', items: schemaRef(name) });
const json = (description: string, schema: object) => ({
  description,
  content: { 'application/json': { schema } },
});
const failure = (description: string) => json(description, schemaRef('Error'));

const incidentId = { name: 'id', in: 'path', required: true, schema: { type: 'string' } };
const installId = (required: boolean) => ({
  name: INSTALL_ID_HEADER,
  in: 'header',
  required,
  description: 'A random id of the install, sent only on calls about its own reports. Never make it public.',
  schema: UUID,
});

const sendFailures = {
  408: failure('The app tries again later.'),
  429: {
    ...failure('The app tries again later, and honours Retry-After up to 10 minutes.'),
    headers: { 'Retry-After': { schema: { type: 'string' } } },
  },
  '4XX': failure('Refused. The app does not try again by itself, and shows the message.'),
  '5XX': failure('The app tries again later.'),
};

const paths = {
  '/reference': {
    get: {
      operationId: 'getReference',
      tags: ['Required'],
      summary: 'The road, its tolls, amenities and contacts',
      responses: {
        200: json(`At most ${MAX_REFERENCE_BYTES} bytes once decompressed.`, schemaRef('Reference')),
      },
    },
  },
  '/incidents': {
    post: {
      operationId: 'reportIncident',
      tags: ['Required'],
      summary: 'Report an incident',
      parameters: [
        installId(true),
        {
          name: IDEMPOTENCY_HEADER,
          in: 'header',
          schema: UUID,
          ...addition(
            'The same on every attempt at one report. Where it is ignored, a new report must be listed at once, so that the app can find it before it tries again.',
          ),
        },
      ],
      requestBody: {
        required: true,
        content: {
          'multipart/form-data': {
            schema: schemaRef('NewIncident'),
            encoding: { photos: { contentType: 'image/jpeg' } },
          },
        },
      },
      responses: {
        200: json('Stored, now or by an earlier attempt with this key.', schemaRef('Receipt')),
        201: json('Stored.', schemaRef('Receipt')),
        ...sendFailures,
      },
    },
    get: {
      operationId: 'listIncidents',
      tags: ['Required'],
      summary: 'Public incidents since a time',
      parameters: [
        {
          name: 'since',
          in: 'query',
          required: true,
          description:
            `Up to ${FEED_DAYS} days ago. For a list it is rounded down to ${SINCE_STEP_MS / MINUTE_MS} minutes, so that all phones ask for one address. ` +
            'To look for a report whose reply was lost, or to test the link, it is a time of the phone’s own.',
          schema: { type: 'string', format: 'date-time' },
        },
        {
          name: 'If-None-Match',
          in: 'header',
          ...addition(
            'The ETag of the last reply to this address, if it had one. Sent for the last 6 hours only.',
          ),
          schema: { type: 'string' },
        },
      ],
      responses: {
        200: json('No record holds installId or callbackPhone.', listOf('Incident')),
        304: addition('Nothing has changed since the reply with that ETag.'),
      },
    },
  },
  '/incidents/{id}': {
    get: {
      operationId: 'getIncident',
      tags: ['Required'],
      summary: 'One incident with its actions',
      parameters: [incidentId, installId(false)],
      responses: {
        200: json('It holds no installId or callbackPhone.', schemaRef('Incident')),
        404: failure('No such incident. The reporter’s phone keeps its last known status.'),
      },
    },
  },
  '/incidents/{id}/photos/{n}': {
    put: {
      operationId: 'putPhoto',
      tags: ['Optional'],
      summary: 'Add one photo to a report',
      ...addition(`Called only if the reference lists "${PHOTO_UPLOAD_FEATURE}". It must be safe to repeat.`),
      parameters: [
        incidentId,
        {
          name: 'n',
          in: 'path',
          required: true,
          schema: { type: 'integer', minimum: 0, maximum: MAX_PHOTOS - 1 },
        },
        installId(true),
      ],
      requestBody: { required: true, content: { 'image/jpeg': { schema: JPEG } } },
      responses: {
        204: {
          description:
            'Stored. After a 2xx that has a body or was redirected, the app keeps the file until the incident lists the photo.',
        },
        ...sendFailures,
      },
    },
  },
  '/incidents/{id}/messages': {
    post: {
      operationId: 'sendMessage',
      tags: ['Optional'],
      summary: 'Write to the control centre about an open report',
      ...addition(
        `Called only if the reference lists "${MESSAGES_FEATURE}". A message is never public, and changes neither the status nor updatedAt.`,
      ),
      parameters: [
        incidentId,
        installId(true),
        {
          name: IDEMPOTENCY_HEADER,
          in: 'header',
          required: true,
          description: 'The same on every attempt at one message, which must be stored only once.',
          schema: UUID,
        },
      ],
      requestBody: { required: true, content: { 'application/json': { schema: schemaRef('NewMessage') } } },
      responses: {
        200: json(
          'Stored, now or by an earlier attempt with this key, even if the report has closed since.',
          schemaRef('MessageReceipt'),
        ),
        201: json('Stored.', schemaRef('MessageReceipt')),
        403: failure('The install id is not the reporter’s.'),
        409: failure(`The report is closed, or already has ${MAX_MESSAGES} messages.`),
        ...sendFailures,
      },
    },
  },
  '/notices': {
    get: {
      operationId: 'listNotices',
      tags: ['Optional'],
      summary: 'Closures, fog advisories and other notices',
      ...addition('The app hides a notice once validUntil has passed.'),
      responses: {
        200: json('The notices.', listOf('Notice')),
        404: { description: 'This backend has no notices.' },
      },
    },
  },
};

/** The text of docs/openapi.json. */
export function openApiDocument(): string {
  const document = {
    openapi: '3.1.0',
    info: {
      title: 'Expressway Commuter Assistance backend',
      version,
      description:
        'Generated from contract/ by `npm run openapi`. A backend needs only the calls tagged Required, and ' +
        'may leave out all that is marked `x-optional-addition`. The app ignores unknown fields, and gives ' +
        `up on a read after ${READ_TIMEOUT_MS / SECOND_MS} s of silence, or ${LONGEST_READ_MS / MINUTE_MS} minutes in all.`,
    },
    servers: [{ url: 'http://127.0.0.1:8080/api', description: 'The stand-in that `expressway demo` runs' }],
    security: [],
    tags: [
      { name: 'Required', description: 'The app works in full with these four calls.' },
      { name: 'Optional', description: 'The app uses these where a backend has them.' },
    ],
    paths,
    components: { schemas: componentSchemas() },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
