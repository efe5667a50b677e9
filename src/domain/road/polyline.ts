import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import type { LatLng } from '../../../contract/fields';

export interface Projection {
  /** Metres along the line from its first point. */
  alongM: number;
  /** Metres from the line. */
  offsetM: number;
  /** Length of the edge that the point fell on. A long edge only approximates the road. */
  edgeLengthM: number;
  /** The way that edge runs, in degrees clockwise from north. */
  bearing: number;
}

export interface Polyline {
  lengthM: number;
  /** The nearest place on the line, or undefined when it is more than `withinM` away. */
  project(point: LatLng, withinM: number): Projection | undefined;
  pointAt(alongM: number): LatLng;
}

interface Edge {
  from: LatLng;
  to: LatLng;
  /** Metres per degree on the WGS84 ellipsoid at this edge. */
  kx: number;
  ky: number;
  startM: number;
  lengthM: number;
  bearing: number;
}

const INDEX_NODE_SIZE = 8;
/** The index holds runs of edges about this long, so that its size follows the road's length and not its detail. */
const RUN_M = 50;

const rulerBetween = (a: LatLng, b: LatLng): CheapRuler => new CheapRuler((a.lat + b.lat) / 2, 'meters');

export function metresBetween(a: LatLng, b: LatLng): number {
  return rulerBetween(a, b).distance([a.lng, a.lat], [b.lng, b.lat]);
}

function edgesOf(points: readonly LatLng[]): Edge[] {
  let startM = 0;
  return points.slice(1).map((to, index) => {
    const from = points[index]!;
    const ruler = rulerBetween(from, to);
    const lengthM = ruler.distance([from.lng, from.lat], [to.lng, to.lat]);
    const edge = {
      from,
      to,
      kx: ruler.kx,
      ky: ruler.ky,
      startM,
      lengthM,
      bearing: ruler.bearing([from.lng, from.lat], [to.lng, to.lat]),
    };
    startM += lengthM;
    return edge;
  });
}

function projectOnEdge({ from, to, kx, ky, startM, lengthM, bearing }: Edge, point: LatLng): Projection {
  const x = (point.lng - from.lng) * kx;
  const y = (point.lat - from.lat) * ky;
  const dx = (to.lng - from.lng) * kx;
  const dy = (to.lat - from.lat) * ky;
  const share = lengthM === 0 ? 0 : Math.min(1, Math.max(0, (x * dx + y * dy) / (lengthM * lengthM)));
  const offsetM = Math.sqrt((x - share * dx) ** 2 + (y - share * dy) ** 2);
  return { alongM: startM + share * lengthM, offsetM, edgeLengthM: lengthM, bearing };
}

function runsOf(edges: readonly Edge[]): Edge[][] {
  const runs: Edge[][] = [];
  for (const edge of edges) {
    const run = runs[runs.length - 1];
    if (run && edge.startM + edge.lengthM - run[0]!.startM <= RUN_M) run.push(edge);
    else runs.push([edge]);
  }
  return runs;
}

function nearestIn(run: readonly Edge[], point: LatLng, best?: Projection): Projection {
  for (const edge of run) {
    const projection = projectOnEdge(edge, point);
    if (!best || projection.offsetM < best.offsetM) best = projection;
  }
  return best!;
}

/** Measures and indexes a line of at least two points. */
export function createPolyline(points: readonly LatLng[]): Polyline {
  const edges = edgesOf(points);
  const last = edges[edges.length - 1]!;

  // At the smallest scale the index never overstates a distance, so it cannot prune the true nearest edge.
  const kx = edges.reduce((least, edge) => Math.min(least, edge.kx), Infinity);
  const ky = edges.reduce((least, edge) => Math.min(least, edge.ky), Infinity);
  const runs = runsOf(edges);
  const index = new Flatbush(runs.length, INDEX_NODE_SIZE);
  for (const run of runs) {
    const corners = [run[0]!.from, ...run.map((edge) => edge.to)];
    const xs = corners.map(({ lng }) => lng * kx);
    const ys = corners.map(({ lat }) => lat * ky);
    index.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  index.finish();

  return {
    lengthM: last.startM + last.lengthM,

    project(point, withinM) {
      const x = point.lng * kx;
      const y = point.lat * ky;
      const [nearestBox] = index.neighbors(x, y, 1, withinM);
      if (nearestBox === undefined) return undefined;
      // The nearest box need not hold the nearest edge, but its edges bound the search for it.
      let best = nearestIn(runs[nearestBox]!, point);
      // Each candidate is weighed as it is found and then turned down, which spares the index sorting them.
      index.neighbors(x, y, Infinity, best.offsetM, (candidate) => {
        if (candidate !== nearestBox) best = nearestIn(runs[candidate]!, point, best);
        return false;
      });
      return best.offsetM <= withinM ? best : undefined;
    },

    pointAt(alongM) {
      const { from, to, startM, lengthM } =
        edges.find((edge) => alongM <= edge.startM + edge.lengthM) ?? last;
      const share = lengthM === 0 ? 0 : Math.min(1, Math.max(0, (alongM - startM) / lengthM));
      return { lat: from.lat + share * (to.lat - from.lat), lng: from.lng + share * (to.lng - from.lng) };
    },
  };
}
