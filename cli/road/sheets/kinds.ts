import { VEHICLE_CLASSES } from '../../../contract/reference';
import type { CellValue } from '../cells/cell';
import {
  readCategory,
  readDirection,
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
import { CLASS_NAMES, FARE_NAMES } from '../words';

export interface Column {
  /** Where the value lives in a row of the road file, with a dot for a nested field. It works as a heading too. */
  field: string;
  /** Export writes the first. */
  headings: [string, ...string[]];
  read: (text: string) => CellValue;
  /** An optional column may be absent, which keeps stored values, or blank, which clears them. */
  optional: boolean;
}

export type SheetName = 'road' | 'interchanges' | 'plazas' | 'rates' | 'segments' | 'amenities' | 'contacts';

export interface SheetKind {
  name: SheetName;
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
  required('chainageKm', readKm, 'Km', 'Chainage'),
  required('lat', readLatitude, 'Latitude'),
  required('lng', readLongitude, 'Longitude', 'Lon', 'Long'),
];

const PLAZA_HEADINGS = ['Toll plaza', 'Fee plaza', 'Toll plaza name', 'Name of toll plaza'];

/** In the order that an import applies them: rates name plazas, so plazas come first. */
export const SHEET_KINDS: SheetKind[] = [
  {
    name: 'road',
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
      optional('attribution', readText, 'Attribution'),
      optional('demo', readYesNo, 'Demo'),
    ],
  },
  {
    name: 'interchanges',
    columns: [...placeColumns('Interchange'), optional('order', wholeNumberFrom(0), 'Order')],
  },
  {
    name: 'plazas',
    columns: [...placeColumns('Plaza', ...PLAZA_HEADINGS), optional('direction', readDirection, 'Direction')],
  },
  {
    name: 'rates',
    columns: [
      required('plazaId', readText, 'Plaza', 'Plaza name', 'Name of plaza', ...PLAZA_HEADINGS),
      required(
        'vehicleClass',
        readVehicleClass,
        'Vehicle class',
        'Class',
        'Vehicle',
        'Vehicle type',
        'Type of vehicle',
      ),
      required('single', readRupees, FARE_NAMES.single, 'Single journey', 'Single trip', 'Single fare'),
      required('returnTrip', readRupees, FARE_NAMES.returnTrip, 'Return journey', 'Return fare'),
      required('monthly', readRupees, FARE_NAMES.monthly, 'Monthly pass', 'Monthly fare'),
      required(
        'effectiveFrom',
        readDate,
        'Effective from',
        'Effective date',
        'Fee effective date',
        'Valid from',
        'w.e.f.',
      ),
    ],
  },
  {
    name: 'segments',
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
    columns: [
      ...placeColumns('Amenity'),
      required('category', readCategory, 'Category', 'Type'),
      required('side', readSide, 'Side', 'Direction'),
      optional('phone', readPhone, 'Phone', 'Phone number'),
    ],
  },
  {
    name: 'contacts',
    columns: [
      required('role', readRole, 'Role'),
      required('label', readText, 'Label', 'Name'),
      optional('labelHi', readHindi, 'Hindi label', 'Label (Hindi)', 'Hindi name', 'Hindi'),
      required('number', readPhone, 'Number', 'Phone', 'Phone number'),
    ],
  },
];
