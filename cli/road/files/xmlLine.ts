import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';
import { quoted } from '../cells/cell';
import { InputError } from '../importLog';
import { MAX_POINTS, tooManyPoints, type Piece } from '../line/piece';
import { hasOver } from './contents';
import { piecesIn } from './geoJson';

/** A parsed element costs over a kilobyte, and an attribute about a third of that. */
const MAX_ELEMENTS = 80_000;
const MAX_DEPTH = 40;
/** Space between tags, and a track's heights and times, which would be most of its nodes. */
const UNUSED = /(?<=>)\s+(?=<)|<(ele|time)>[^<]*<\/\1>/g;
const READERS = { kml, gpx };
/** ArcGIS uses this prefix without declaring it. */
const UNDECLARED = { xsi: 'http://www.w3.org/2001/XMLSchema-instance' };
const FIGURE = String.raw`[+-]?\d+(\.\d*)?([eE][+-]?\d+)?`;
const KML_POINT = new RegExp(`^${FIGURE}(,${FIGURE}){1,2}$`);
const GPX_POINT = new RegExp(`^${FIGURE} ${FIGURE}$`);

function refuseIfVast(text: string): void {
  let [elements, depth] = [0, 0];
  for (const [mark] of text.matchAll(/<!\[CDATA\[[^]*?(\]\]>|$)|<!--[^]*?(-->|$)|<[/?!]?|\/>|=["']/g)) {
    if (mark === '</' || mark === '/>') depth--;
    else elements += mark.startsWith('=') ? 1 / 3 : 1;
    if (mark === '<' && ++depth > MAX_DEPTH)
      throw new InputError('Its elements nest too deeply to be a map.');
    if (elements > MAX_ELEMENTS)
      throw new InputError('It has too many XML elements. Export the line alone, or as GeoJSON.');
  }
}

function parseXml(text: string): Document {
  const lean = text.trim().replace(UNUSED, '');
  refuseIfVast(lean);
  if (hasOver(MAX_POINTS, /\d\s+-?\d/g, lean)) throw tooManyPoints();
  try {
    return new DOMParser({ onError: onErrorStopParsing, locator: false, xmlns: UNDECLARED }).parseFromString(
      lean,
      'text/xml',
    );
  } catch (error) {
    throw new InputError(`This is not whole, well-formed XML: ${quoted((error as Error).message)}.`);
  }
}

/** togeojson passes over a point that it cannot read, or reads a part of it: "28,3" as 28. */
function refuseBadPoints(document: Document): void {
  const elements = (tag: string): Element[] => [...document.getElementsByTagName(tag)];
  const kmlPoints = elements('coordinates').flatMap((element) => {
    // Google Earth allows a space after a comma, and togeojson does not.
    element.textContent = element.textContent!.replace(/,\s+/g, ',');
    return element.textContent.match(/\S+/g) ?? [];
  });
  const gpxPoints = [...elements('trkpt'), ...elements('rtept')].map(
    (element) => `${element.getAttribute('lon')?.trim()} ${element.getAttribute('lat')?.trim()}`,
  );
  const bad =
    kmlPoints.find((point) => !KML_POINT.test(point)) ?? gpxPoints.find((point) => !GPX_POINT.test(point));
  if (bad) throw new InputError(`${quoted(bad)} is not a point in degrees of longitude and latitude.`);
}

function toGeoJson(document: Document): unknown {
  const root = document.documentElement?.tagName;
  if (root !== 'kml' && root !== 'gpx') throw new InputError('This is XML, but neither KML nor GPX.');
  refuseBadPoints(document);
  const { type, features } = READERS[root](document);
  // What is unticked in Google Earth, such as an old alignment, is not on the map that its author sees.
  const shown = features.filter(({ properties }) => properties?.visibility !== false);
  const showsALine = shown.some(({ geometry }) => /Line|Collection/.test(geometry?.type ?? ''));
  return { type, features: showsALine ? shown : features };
}

/** The lines, tracks and routes in KML or GPX. */
export function parseXmlLine(text: string): Piece[] {
  const document = parseXml(text);
  const pieces = piecesIn(toGeoJson(document));
  if (pieces.length > 0) return pieces;
  throw new InputError(
    document.getElementsByTagName('NetworkLink').length > 0
      ? 'It only links to a map that is kept elsewhere. Export the map itself.'
      : 'It holds no path, track or route. Draw the road as a line, not as pins or an area.',
  );
}
