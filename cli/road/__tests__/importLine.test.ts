import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { travel } from '../../../src/domain/__tests__/support';
import { createPolyline, metresBetween } from '../../../src/domain/road/polyline';
import { createRoadLine } from '../../../src/domain/road/roadLine';
import { oneCarriageway } from '../line/oneCarriageway';
import { sampleRoad, testOnSamples, workspace } from './workspace';

function windingLine(edgeM, edges) {
  const line = [{ lat: 28.3, lng: 77.07 }];
  for (let edge = 0; edge < edges; edge++)
    line.push(travel(line[edge], 190 + 40 * Math.sin((edge * edgeM) / 6_000), edgeM));
  return line;
}

const LINE = windingLine(100, 400);
const OTHER_SIDE = LINE.map((point) => travel(point, 100, 25));
const backwards = (points) => [...points].reverse();
const positions = (points) => points.map(({ lat, lng }) => [lng, lat, 310]);
const geoJson = (...pieces) =>
  JSON.stringify({ type: 'MultiLineString', coordinates: pieces.map(positions) });
const kmlLine = (points) =>
  `<LineString><coordinates>\n${positions(points).join('\n')}\n</coordinates></LineString>`;
const PIN = '<Point><coordinates>77.07,28.3</coordinates></Point>';
const kml = (...shapes) =>
  `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Folder>${shapes.map((shape) => `<Placemark>${shape}</Placemark>`).join('')}</Folder></kml>`;
const gpxPoints = (tag, points) =>
  points.map(({ lat, lng }) => `<${tag} lat="${lat}" lon="${lng}"/>`).join('');
const kmz = (text) => zipSync({ 'doc.kml': strToU8(text) });

const INTERCHANGES = [
  'Interchange,Km,Lat,Long',
  `North,0,${LINE[0].lat},${LINE[0].lng}`,
  `South,40,${LINE[400].lat},${LINE[400].lng}`,
];

async function roadWith(name, content, sheets = {}) {
  const place = workspace(null);
  const result = await place.importSheets({ 'i.csv': INTERCHANGES, [name]: content, ...sheets });
  return { ...place, ...result };
}

test.each([
  ['KML beside a pin', 'l.kml', kml(PIN, kmlLine(LINE))],
  [
    'KML in pieces',
    'l.KML',
    kml(`<MultiGeometry>${kmlLine(LINE.slice(150))}${PIN}${kmlLine(LINE.slice(0, 151))}</MultiGeometry>`),
  ],
  [
    'KML with an old line unticked',
    'l.kml',
    kml(`<visibility>0</visibility>${kmlLine(OTHER_SIDE)}`, kmlLine(LINE)),
  ],
  ['KML whose only line is unticked', 'l.kml', kml(PIN, `<visibility>0</visibility>${kmlLine(LINE)}`)],
  [
    'KML as ArcGIS writes it',
    'l.kml',
    kml(kmlLine(LINE)).replace('<Folder', '<Folder xsi:schemaLocation="a b"'),
  ],
  ['KMZ', 'l.kmz', kmz(kml(kmlLine(LINE)))],
  [
    'a GPX track in two segments',
    'l.gpx',
    `<gpx>${gpxPoints('wpt', [LINE[9]])}<trk><trkseg>${gpxPoints('trkpt', LINE.slice(0, 99))}</trkseg><trkseg>${gpxPoints('trkpt', LINE.slice(98))}</trkseg></trk></gpx>`,
  ],
  ['a GPX route, drawn backwards', 'l.gpx', `<gpx><rte>${gpxPoints('rtept', backwards(LINE))}</rte></gpx>`],
  ['pieces that overlap', 'l.json', geoJson(LINE.slice(0, 160), LINE.slice(150))],
  ['two carriageways', 'l.json', geoJson(LINE, backwards(OTHER_SIDE))],
  ['one line out and back', 'l.json', geoJson([...LINE, ...backwards(OTHER_SIDE)])],
  ['one line that jumps back for the other carriageway', 'l.json', geoJson([...LINE, ...OTHER_SIDE])],
  [
    'a drive that went back for a part',
    'l.json',
    geoJson([...LINE.slice(0, 200), ...backwards(LINE.slice(150, 200)), ...LINE.slice(150)]),
  ],
  [
    'pieces with a ramp at their join',
    'l.json',
    geoJson(LINE.slice(0, 301), [LINE[300], travel(LINE[305], 100, 150)], LINE.slice(300)),
  ],
])('%s gives the same road as one LineString', async (_, name, content) => {
  const [plain, other] = [await roadWith('l.geojson', geoJson(LINE)), await roadWith(name, content)];
  expect(other.errors).toEqual([]);
  expect(other.text()).toBe(plain.text());
});

test('both carriageways, cut anywhere, turned and shuffled, become one of them', () => {
  const cutUp = (line) =>
    fc
      .uniqueArray(fc.integer({ min: 1, max: 399 }), { maxLength: 12 })
      .map((cuts) =>
        [0, ...cuts.sort((a, b) => a - b)].map((from, index) => line.slice(from, (cuts[index] ?? 400) + 1)),
      );
  const jumbled = fc
    .tuple(cutUp(LINE), cutUp(OTHER_SIDE), fc.nat())
    .map(([up, down, turns]) =>
      [...up, ...down].map((piece, index) => ((turns >> index) & 1 ? backwards(piece) : piece)),
    )
    .chain((pieces) => fc.shuffledSubarray(pieces, { minLength: pieces.length }));
  const sides = [LINE, OTHER_SIDE].map(createPolyline);
  fc.assert(
    fc.property(jumbled, (pieces) => {
      const { points } = oneCarriageway(pieces);
      expect(Math.abs(createPolyline(points).lengthM - 40_000)).toBeLessThan(10);
      expect(sides.filter((side) => points.every((point) => side.project(point, 1)))).toHaveLength(1);
    }),
    { seed: 275, numRuns: 100 },
  );
});

test('1,400 km with 14 decimals shrinks to within 1 m, keeps every km, and gains no rough edge', () => {
  const surveyed = windingLine(25, 56_000);
  const { points } = oneCarriageway([surveyed]);
  expect(points.length).toBeLessThan(surveyed.length / 5);
  expect(JSON.stringify(points)).not.toMatch(/\.\d{8}/);
  const interchanges = [0, 56_000].map((index) => ({ ...surveyed[index], chainageKm: index / 40 }));
  const line = createRoadLine({ interchanges, plazas: [], line: points });
  const wrong = surveyed.filter((point, index) => {
    const { offsetM, chainageM, edgeLengthM } = line.snap(point);
    return offsetM > 1 || Math.abs(chainageM - index * 25) > 2 || edgeLengthM > 2_000;
  });
  expect(wrong).toEqual([]);
});

test('a stray point that would put the km out gets a warning', async () => {
  const { warnings } = await roadWith('l.json', geoJson(LINE.with(200, travel(LINE[200], 100, 600))));
  expect(warnings).toContainEqual(
    expect.stringMatching(/40.0 km apart by their km, but 41.0 km along the line/),
  );
});

test('a surveyed straight keeps a point every 2 km, since the app takes a longer edge for a guess', () => {
  const { points } = oneCarriageway([
    Array.from({ length: 301 }, (_, index) => travel(LINE[0], 180, index * 100)),
  ]);
  expect(points).toHaveLength(17);
});

test.each([
  ['latitude first', 'l.geojson', geoJson(LINE.map(({ lat, lng }) => ({ lat: lng, lng: lat }))), /swapped/],
  ['projected metres', 'l.geojson', geoJson([{ lng: 781000, lat: 2335000 }, LINE[0]]), /WGS 84/],
  ['a gap', 'l.geojson', geoJson(LINE.slice(0, 250), LINE.slice(252)), /a gap of 300 m, at 28\./],
  [
    'a branch',
    'l.geojson',
    geoJson(LINE, [LINE[200], travel(LINE[200], 100, 9_000)]),
    /branches or turns back at 28\./,
  ],
  [
    'pieces heaped at one place',
    'l.geojson',
    geoJson(...Array.from({ length: 200 }, (_, index) => [LINE[0], travel(LINE[0], index, 10)])),
    /pieces of line crowd at 28\./,
  ],
  ['only a pin', 'l.geojson', '{"type":"Point","coordinates":[77,28]}', /not GeoJSON with a LineString/],
  [
    'a flat list of numbers',
    'l.geojson',
    JSON.stringify({ type: 'LineString', coordinates: positions(LINE).flat() }),
    /not GeoJSON with a LineString/,
  ],
  ['one point, many times', 'l.geojson', geoJson(Array(130_000).fill(LINE[0])), /no length/],
  [
    'features that nest without end',
    'l.geojson',
    `${'{"type":"Feature","geometry":'.repeat(20_000)}null${'}'.repeat(20_000)}`,
    /not GeoJSON/,
  ],
  ['only a pin', 'l.kml', kml(PIN), /no path, track or route/],
  ['its end cut off', 'l.kml', kml(kmlLine(LINE)).slice(0, -40), /not whole, well-formed XML/],
  [
    'an outside entity',
    'l.kml',
    '<!DOCTYPE kml [<!ENTITY x SYSTEM "i.csv">]><kml>&x;</kml>',
    /not whole, well-formed XML/,
  ],
  [
    'a point that is no number',
    'l.kml',
    kml(kmlLine(LINE).replace(`${LINE[9].lat}`, 'x')),
    /is not a point in degrees/,
  ],
  [
    'a point that is no number',
    'l.gpx',
    `<gpx><rte>${gpxPoints('rtept', LINE).replace(`${LINE[9].lat}`, '')}</rte></gpx>`,
    /is not a point in degrees/,
  ],
  [
    'elements that nest without end',
    'l.kml',
    kml(`${'<MultiGeometry>'.repeat(20_000)}${'</MultiGeometry>'.repeat(20_000)}`),
    /nest too deeply/,
  ],
  ['too much inside', 'l.kmz', kmz(' '.repeat(5_000_001)), /unpacks to more than the limit of 5 MB/],
  ['no archive inside', 'l.kmz', kml(kmlLine(LINE)), /cannot be unpacked/],
  ['any content', 'l.shp', '', /Export the line as KML or GeoJSON/],
])('a line with %s (%s) is refused for that cause', async (_, name, content, cause) => {
  const { errors } = await roadWith(name, content);
  expect(errors).toEqual([expect.stringMatching(cause)]);
  expect(errors[0]).toContain(`${name}: `);
});

describe('a place with half of its position', () => {
  const amenities = (...rows) => ({
    'a.csv': ['Amenity,Category,Side,Km,Lat,Long', ...rows.map((row) => `Pump,Fuel,LHS,${row}`)],
  });

  test('is completed from the line, and a second import changes nothing', async () => {
    const town = travel(LINE[0], 0, 3_000);
    const sheets = {
      ...amenities('12+300,,', `,${OTHER_SIDE[77].lat},${OTHER_SIDE[77].lng}`, `,${town.lat},${town.lng}`),
      'p.csv': ['Plaza,Km', 'Midway,20'],
    };
    const place = await roadWith('l.kml', kml(kmlLine(backwards(LINE))), sheets);
    const road = place.road();
    expect(metresBetween(road.amenities[0], LINE[123])).toBeLessThan(2);
    expect(metresBetween(road.plazas[0], LINE[200])).toBeLessThan(2);
    expect(road.amenities.map(({ chainageKm }) => chainageKm.toFixed(1))).toEqual(['12.3', '7.7', '0.0']);
    expect(await place.importSheets(sheets)).toMatchObject({ errors: [], changes: [] });
  });

  test('moves with its km, when the sheet has no column for the coordinates', async () => {
    const place = await sampleRoad();
    await place.importSheets({ 'p.csv': ['Plaza,Km', 'Hillside,21.4', 'Riverside,42.5'] });
    expect(place.road().plazas).toMatchObject([
      { lat: 21.15, lng: 78.3 },
      { lat: 21.1167, lng: 78.5 },
    ]);
  });

  test.each([
    ['45,,', /column Km: Km 45 is not on the line, which runs from km 0 to km 40/],
    [',27,75', /column Lat: .* too far to take its km/],
    [',77.07,28.3', /swapped/],
    ['5,28.2,', /both the latitude and the longitude/],
    [',,', /its km, its coordinates, or both/],
  ])('is refused when it is "%s"', async (row, cause) => {
    expect((await roadWith('l.json', geoJson(LINE), amenities(row))).errors).toEqual([
      expect.stringMatching(cause),
    ]);
  });

  test('is refused when there is no line, or nothing to measure the line by', async () => {
    expect((await roadWith('a.csv', amenities('5,,')['a.csv'])).errors).toEqual([
      expect.stringContaining('no line'),
    ]);
    const { errors } = await roadWith('l.json', geoJson(LINE), {
      'i.csv': [...INTERCHANGES.slice(0, 2), 'South,40,,'],
    });
    expect(errors).toEqual([expect.stringMatching(/row 3, column Km: .*once two interchanges or plazas/)]);
  });
});

testOnSamples(
  'every form of the sample line gives one road, 224 km long',
  'operator-files',
  async (files) => {
    const roads = new Set<string>();
    for (const line of files(
      'line.geojson',
      'line.kml',
      'line.gpx',
      'line-with-pins.geojson',
      'shuffled-pieces.geojson',
      'both-carriageways.geojson',
    )) {
      const place = workspace(null);
      await place.importFiles([...files('interchanges.csv', 'amenities-by-km.csv'), line]);
      roads.add(place.text());
    }
    expect([...roads].map((text) => createRoadLine(JSON.parse(text)).endM)).toEqual([224_223]);
  },
);
