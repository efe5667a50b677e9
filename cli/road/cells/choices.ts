import type { Amenity, AmenityCategory, ContactRole, Plaza, VehicleClass } from '../../../contract/reference';
import { CLASS_NAMES, FARE_NAMES, type Fare } from '../words';
import { CellError, NoPlaceError, quoted, spelling } from './cell';

interface Choice<T> {
  /** The choice that goes by a code or by any of its names. */
  called: (text: string) => T | undefined;
  read: (text: string) => T;
}

/** A choice's first name is the one that a message suggests. `others` are real, but the app has no place for them. */
function choiceOf<T extends string>(
  what: string,
  names: Record<T, string[]>,
  { others = [], simplify = spelling }: { others?: string[]; simplify?: (text: string) => string } = {},
): Choice<T> {
  const codes = Object.keys(names) as T[];
  const known = new Map(
    codes.flatMap((code) => [code, ...names[code]].map((name) => [simplify(name), code] as const)),
  );
  const unplaced = new Set(others.flatMap((name) => [simplify(name), simplify(`${name}s`)]));
  const called = (text: string): T | undefined => known.get(simplify(text));
  function read(text: string): T {
    const code = called(text);
    if (code) return code;
    if (unplaced.has(simplify(text)))
      throw new NoPlaceError(`Left out, since the app has no place for ${quoted(text)}.`);
    throw new CellError(
      `${quoted(text)} is not ${what}. Use one of: ${codes.map((each) => names[each][0]).join(', ')}.`,
    );
  }
  return { called, read };
}

const listOf = (names: string): string[] => names.split(/,\s+/);

const OTHER_CLASSES = listOf(
  `Two wheeler, 2 wheeler, Three wheeler, 3 wheeler, Motorcycle, Auto rickshaw, Tractor`,
);
const OTHER_CATEGORIES =
  listOf(`Toilet, Toilet block, Public toilet, Washroom, Restroom, Drinking water, Parking,
  Truck parking, Truck lay-by, Lay-by, Bus bay, Bus stop, Bus shelter, Rest area, Wayside amenity, Wayside amenities, WSA,
  Hotel, Motel, Dormitory, Shop, Pharmacy, EV charging, EV charger, EV charging station, Charging station, Crane,
  Ambulance, Patrol, Fire station, Helipad, Weighbridge, SOS booth, Emergency call box, ECB`);
const OTHER_ROLES = listOf(`Crane, Tow truck, Towing, Recovery van, Ambulance, Hospital, Patrol, Route patrol,
  Highway patrol, Patrol vehicle, RPV, Fire, Fire brigade, Fire station, Toll plaza, Plaza manager, Incident manager`);

const CLASS_FILLER = /\b(or|and|vehicles?)\b|(?<=axle)s/gi;

export const { read: readVehicleClass, called: classCalled } = choiceOf<VehicleClass>(
  'a vehicle class',
  {
    CAR: [
      CLASS_NAMES.CAR,
      'Cars',
      'Car/Jeep',
      'LMV',
      'Car/Jeep/Van/LMV',
      'Car, Jeep, Van or Light Motor Vehicle',
    ],
    LCV: [
      CLASS_NAMES.LCV,
      'LCV/LGV',
      'LCV/Mini Bus',
      'LCV/LGV/Mini Bus',
      'Light Commercial Vehicle',
      'Light Commercial Vehicle, Light Goods Vehicle or Mini Bus',
    ],
    BUS_TRUCK: [
      CLASS_NAMES.BUS_TRUCK,
      'Truck/Bus',
      '2 Axle',
      'Bus/Truck (2 Axle)',
      'Bus or Truck (Two Axles)',
    ],
    THREE_AXLE: [
      CLASS_NAMES.THREE_AXLE,
      '3 Axle',
      '3 Axle Commercial Vehicle',
      'Three Axle Commercial Vehicle',
    ],
    HCM_EME: [CLASS_NAMES.HCM_EME, '4-6 Axle', 'MAV', 'HCM/EME/MAV', 'HCM/EME/MAV (4 to 6 Axle)'],
    OVERSIZED: [CLASS_NAMES.OVERSIZED, '7+ Axle', 'Seven or more Axle', 'Oversized (7 or more Axle)'],
  },
  { others: OTHER_CLASSES, simplify: (text) => spelling(text.replace(CLASS_FILLER, '')) },
);

export const readCategory = choiceOf<AmenityCategory>(
  'a category',
  {
    ATM: ['ATM'],
    HOSPITAL: ['Hospital'],
    RESTAURANT: ['Restaurant', 'Dhaba', 'Food court'],
    POLICE: ['Police', 'Police station'],
    TOLL_PLAZA: ['Toll plaza', 'Fee plaza'],
    WORKSHOP: ['Workshop', 'Garage'],
    FUEL: ['Fuel', 'Fuel station', 'Petrol pump', 'Petrol bunk'],
  },
  { others: OTHER_CATEGORIES },
).read;

export const readSide = choiceOf<Amenity['side']>('a side', {
  LHS: ['LHS', 'Left'],
  RHS: ['RHS', 'Right'],
  BOTH: ['BOTH', 'Both sides', 'BHS'],
}).read;

export const readDirection = choiceOf<NonNullable<Plaza['direction']>>('a direction', {
  UP: ['UP', 'LHS'],
  DOWN: ['DOWN', 'DN', 'RHS'],
  BOTH: ['BOTH', 'Both ways'],
}).read;

export const readRole = choiceOf<ContactRole>(
  'a role',
  {
    CONTROL: ['Control', 'Control centre', 'Control center', 'Control room'],
    POLICE: ['Police'],
    HELPLINE: ['Helpline', 'Highway helpline'],
  },
  { others: OTHER_ROLES },
).read;

export const readFareKind = choiceOf<Fare>(
  'a kind of fare',
  {
    single: [FARE_NAMES.single, 'One way'],
    returnTrip: [FARE_NAMES.returnTrip, 'Round'],
    monthly: [FARE_NAMES.monthly],
  },
  { simplify: (text) => spelling(text).replace(/(journey|trip|pass|fare)+$/, '') },
).read;

const readAnswer = choiceOf('an answer', { true: ['Yes', 'Y', '1'], false: ['No', 'N', '0'] }).read;

export const readYesNo = (text: string): boolean => readAnswer(text) === 'true';
