import { VEHICLE_CLASSES, type Reference } from '../contract/reference';
import { pointAtKm, shippedRoad } from './roads';

const LAP_KM = 120;
const LINE_POINTS_A_LAP = 700;
const AMENITIES_A_LAP = 300;

const sixPlaces = ({ lat, lng }) => ({ lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) });

/** Places evenly spread from the shipped road's first interchange to its last. */
function spread(count: number) {
  const { interchanges } = shippedRoad();
  const [fromKm, toKm] = [interchanges[0].chainageKm, interchanges.at(-1).chainageKm];
  return Array.from({ length: count }, (_, index) => {
    const chainageKm = Number((fromKm + ((toKm - fromKm) * index) / (count - 1)).toFixed(3));
    return { chainageKm, ...sixPlaces(pointAtKm(chainageKm)) };
  });
}

/** The shipped road laid end to end ten times, with a surveyed line of 7,000 points, and 3,000 amenities. */
export function tenTimesRoad(): Reference {
  const road = shippedRoad();
  const laps = Array.from({ length: 10 }, (_, lap) => lap);
  const again = (places) =>
    laps.flatMap((lap) =>
      places.map((place) => ({
        ...place,
        id: `${place.id}-${lap}`,
        chainageKm: place.chainageKm + lap * LAP_KM,
        ...sixPlaces({ lat: place.lat, lng: place.lng - lap }),
        ...('order' in place && { order: place.order + lap * 100 }),
      })),
    );
  const amenities = spread(AMENITIES_A_LAP).map((place, index) => ({
    ...road.amenities[index % road.amenities.length],
    ...place,
    id: `amenity-${index}`,
  }));
  return {
    ...road,
    interchanges: again(road.interchanges),
    plazas: again(road.plazas),
    amenities: again(amenities),
    line: again(spread(LINE_POINTS_A_LAP)).map(sixPlaces),
    rates: laps.flatMap((lap) => road.rates.map((rate) => ({ ...rate, plazaId: `${rate.plazaId}-${lap}` }))),
    segments: laps.map((lap) => ({
      ...road.segments[0],
      fromChainage: lap * LAP_KM,
      toChainage: (lap + 1) * LAP_KM + 20 * Number(lap === laps.length - 1),
    })),
  };
}

/** The shipped road with so many interchanges, and two years of made-up fares for every pair and class. */
export function pairFareRoad(interchangeCount = 60): Reference {
  const interchanges = spread(interchangeCount).map((place, order) => ({
    id: `interchange-${order}`,
    name: `Interchange ${order}`,
    order,
    ...place,
  }));
  const pairRates = ['2025-04-01', '2026-04-01'].flatMap((effectiveFrom, year) =>
    interchanges.flatMap((entry) =>
      interchanges.slice(entry.order + 1).flatMap((exit) =>
        VEHICLE_CLASSES.map((vehicleClass, weight) => {
          const single = (exit.order - entry.order) * (weight + 1) * 15 + entry.order + year * 5;
          const fares = { single, returnTrip: Math.round(single * 1.5), monthly: single * 33 };
          return { entryId: entry.id, exitId: exit.id, vehicleClass, ...fares, effectiveFrom };
        }),
      ),
    ),
  );
  return { ...shippedRoad(), interchanges, plazas: [], rates: [], pairRates };
}
