import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import * as v from 'valibot';
import { IncidentReplySchema } from '../../../contract/replies/incidents';
import { sampleData } from '../../../testing/roads';

/** Checks a property on the same inputs in every run. */
export const holds = (property) => fc.assert(property, { seed: 1, numRuns: 200 });

/** A test that is given a third-party sample's text, and says so when the sample is absent. */
export function testWithSample(title, name, body) {
  const path = sampleData(name);
  if (path) test(title, () => body(readFileSync(path, 'utf8')));
  else test.skip(`${title} (skipped: ${name} is absent)`, body.bind(null, ''));
}

/** The point reached on the WGS84 ellipsoid. */
export function travel({ lat, lng }, bearing, metres) {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(lat, lng, bearing, metres);
  return { lat: lat2, lng: lon2 };
}

export const NOON = Date.parse('2026-06-01T12:00:00Z');
export const minutesPastNoon = (minutes) => new Date(NOON + minutes * 60_000).toISOString();

export const incidentOnWire = (fields = {}) => ({
  id: 'i1',
  ref: 'R1',
  type: 'FIRE',
  lat: 12.5,
  lng: 77,
  chainageKm: 50,
  direction: 'UP',
  status: 'SUBMITTED',
  createdAt: minutesPastNoon(0),
  updatedAt: minutesPastNoon(0),
  ...fields,
});

export const incident = (fields) => v.parse(IncidentReplySchema, incidentOnWire(fields));
