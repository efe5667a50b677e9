import { VEHICLE_CLASSES, type VehicleClass } from '../../../contract/reference';
import type { CellValue } from '../cells/cell';
import {
  readCategory,
  readDirection,
  readFareKind,
  readRole,
  readSide,
  readVehicleClass,
  readYesNo,
} from '../cells/choices';
import { readDate } from '../cells/dates';
import {
  readKm,
  readLatitude,
  readLongitude,
  readRupees,
  readSpeed,
  wholeNumberFrom,
} from '../cells/numbers';
import { readHindi, readPhone, readText } from '../cells/text';
import { CLASS_NAMES, FARE_NAMES, type Fare } from '../words';

export interface Column {
  /** Where the value lives in a row of the road file, with a dot for a nested field. It works as a heading too. */
  field: string;
  /** Export writes the first. */
  headings: [string, ...string[]];
  read: (text: string) => CellValue;
  /** An optional column may be absent, which keeps stored values, or blank, which clears them. */
  optional: boolean;
  /** For a column of fares: whose they are and which, as far as its heading says. */
  holds?: { vehicleClass?: VehicleClass; fare?: Fare };
  /** The sheet's title, or an option of the command, can stand in for the column. */
  canBeInTitle?: boolean;
  /** Export leaves it out. */
  isInputOnly?: boolean;
}

export type SheetName =
  'road' | 'interchanges' | 'plazas' | 'rates' | 'pairRates' | 'segments' | 'amenities' | 'contacts';

export interface SheetKind {
  name: SheetName;
  /** What messages call it, and export its file. */
  noun: string;
  holdsFares?: boolean;
  columns: Column[];
}

const column =
  (optional: boolean) =>
  (field: string, read: Column['read'], ...headings: Column['headings']): Column => ({
    field,
    headings,
    read,
    optional,
  });
const required = column(false);
const optional = column(true);

const placeColumns = (noun: string, ...otherNames: string[]): Column[] => [
  optional('id', readText, 'Id', `${noun} id`),
  required('name', readText, noun, `${noun} name`, `Name of ${noun}`, ...otherNames),
  optional('nameHi', readHindi, 'Hindi name', 'Name (Hindi)', 'Name in Hindi', 'Hindi'),
  // Either the km or the coordinates will do, since the line gives the other.
  optional('chainageKm', readKm, 'Km', 'Chainage'),
  optional('lat', readLatitude, 'Latitude'),
  optional('lng', readLongitude, 'Longitude', 'Lon', 'Long'),
];

const PLAZA_HEADINGS = ['Toll plaza', 'Fee plaza', 'Toll plaza name', 'Name of toll plaza'];

const inTitle = (each: Column): Column => ({ ...each, canBeInTitle: true });

/** `lesser` makes the Return and Monthly columns. */
function fareColumns(lesser: typeof required): Column[] {
  const fare = (make: typeof required, name: Fare, ...others: string[]): Column => ({
    ...make(name, readRupees, FARE_NAMES[name], ...others),
    holds: { fare: name },
  });
  return [
    inTitle(
      required(
        'vehicleClass',
        readVehicleClass,
        'Vehicle class',
        'Class',
        'Vehicle',
        'Vehicle type',
        'Type of vehicle',
      ),
    ),
    {
      ...inTitle(
        required(
          'fareKind',
          readFareKind,
          'Journey',
          'Journey type',
          'Type of journey',
          'Trip',
          'Trip type',
          'Fare type',
        ),
      ),
      isInputOnly: true,
    },
    fare(required, 'single', 'Single journey', 'Single trip', 'Single fare', 'One way'),
    fare(lesser, 'returnTrip', 'Return journey', 'Return fare'),
    fare(lesser, 'monthly', 'Monthly pass', 'Monthly fare'),
    inTitle(
      required(
        'effectiveFrom',
        readDate,
        'Effective from',
        'Effective date',
        'Fee effective date',
        'Valid from',
        'w.e.f.',
      ),
    ),
  ];
}

const endColumn = (field: string, ...names: [string, string, string]): Column =>
  required(
    field,
    readText,
    ...names,
    ...names.flatMap((name) => ['interchange', 'plaza', 'point'].map((noun) => `${name} ${noun}`)),
  );

/** In the order that an import applies them: fares name places, so places come first. */
export const SHEET_KINDS: SheetKind[] = [
  {
    name: 'road',
    noun: 'road',
    columns: [
      optional('name', readText, 'Road', 'Road name'),
      optional('nameHi', readHindi, 'Hindi name', 'Name (Hindi)'),
      optional('towards.UP', readText, 'Up towards'),
      optional('towards.DOWN', readText, 'Down towards'),
      optional('towardsHi.UP', readHindi, 'Hindi up towards'),
      optional('towardsHi.DOWN', readHindi, 'Hindi down towards'),
      optional('monthlyTripCap', wholeNumberFrom(1), 'Monthly trip cap'),
      optional('annualPass.price', readRupees, 'Annual pass price'),
      optional('annualPass.crossings', wholeNumberFrom(1), 'Annual pass crossings'),
      optional('plazaFaresAddUp', readYesNo, 'Plaza fares add up'),
      optional('smsNumber', readPhone, 'SMS number', 'SMS'),
      optional('attribution', readText, 'Attribution'),
      optional('demo', readYesNo, 'Demo'),
    ],
  },
  {
    name: 'interchanges',
    noun: 'interchanges',
    columns: [...placeColumns('Interchange'), optional('order', wholeNumberFrom(0), 'Order')],
  },
  {
    name: 'plazas',
    noun: 'plazas',
    columns: [...placeColumns('Plaza', ...PLAZA_HEADINGS), optional('direction', readDirection, 'Direction')],
  },
  {
    name: 'rates',
    noun: 'rates',
    holdsFares: true,
    columns: [
      required('plazaId', readText, 'Plaza', 'Plaza name', 'Name of plaza', ...PLAZA_HEADINGS),
      ...fareColumns(required),
    ],
  },
  {
    name: 'pairRates',
    noun: 'pair fares',
    holdsFares: true,
    columns: [
      endColumn('entryId', 'Entry', 'From', 'Origin'),
      endColumn('exitId', 'Exit', 'To', 'Destination'),
      ...fareColumns(optional),
    ],
  },
  {
    name: 'segments',
    noun: 'segments',
    columns: [
      required('fromChainage', readKm, 'From km', 'From', 'Start km'),
      required('toChainage', readKm, 'To km', 'To', 'End km'),
      required('avgSpeedKmh', readSpeed, 'Average speed', 'Avg speed'),
      ...VEHICLE_CLASSES.map((each) =>
        optional(
          `speedLimitKmh.${each}`,
          readSpeed,
          `${CLASS_NAMES[each]} limit`,
          CLASS_NAMES[each],
          `${each} limit`,
          `Limit ${each}`,
          each,
        ),
      ),
    ],
  },
  {
    name: 'amenities',
    noun: 'amenities',
    columns: [
      ...placeColumns('Amenity'),
      required('category', readCategory, 'Category', 'Type'),
      required('side', readSide, 'Side', 'Direction'),
      optional('phone', readPhone, 'Phone', 'Phone number'),
    ],
  },
  {
    name: 'contacts',
    noun: 'contacts',
    columns: [
      required('role', readRole, 'Role'),
      required('label', readText, 'Label', 'Name'),
      optional('labelHi', readHindi, 'Hindi label', 'Label (Hindi)', 'Hindi name', 'Hindi'),
      required('number', readPhone, 'Number', 'Phone', 'Phone number'),
    ],
  },
];

export const kindCalled = (name: SheetName): SheetKind => SHEET_KINDS.find((kind) => kind.name === name)!;
