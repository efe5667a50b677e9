import { VEHICLE_CLASSES, type PairRate, type Rate, type VehicleClass } from '../../contract/reference';

/** The classes as NHAI's fare boards name them. */
export const CLASS_NAMES: Record<VehicleClass, string> = {
  CAR: 'Car/Jeep/Van',
  LCV: 'LCV',
  BUS_TRUCK: 'Bus/Truck',
  THREE_AXLE: 'Upto 3 Axle',
  HCM_EME: '4 to 6 Axle',
  OVERSIZED: '7 or more Axle',
};

export const FARE_NAMES = { single: 'Single', returnTrip: 'Return', monthly: 'Monthly' } as const;
export type Fare = keyof typeof FARE_NAMES;
export const FARES = Object.keys(FARE_NAMES) as Fare[];

export type Fares = Partial<Record<Fare, number>>;

const LISTED = 10;
const indianGrouping = new Intl.NumberFormat('en-IN');

export const grouped = (amount: number): string => indianGrouping.format(amount);

export const rupees = (amount: number): string => `₹${grouped(amount)}`;

export const counted = (count: number, noun: string): string =>
  `${grouped(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "₹180 → ₹190 (+5.6%)". A change from 0 has no per cent. */
export function fareChange(from: number, to: number): string {
  const share = from === 0 ? '' : ` (${to < from ? '' : '+'}${(((to - from) / from) * 100).toFixed(1)}%)`;
  return `${rupees(from)} → ${rupees(to)}${share}`;
}

export const describeRate = (rate: Rate, plazaName: string): string =>
  `${plazaName}, ${CLASS_NAMES[rate.vehicleClass]}, from ${rate.effectiveFrom}`;

export const describePairRate = (
  rate: PairRate,
  nameOf: (id: string) => string,
  isBothWays = false,
): string =>
  `${nameOf(rate.entryId)} to ${nameOf(rate.exitId)}${isBothWays ? ' and back' : ''}, ${CLASS_NAMES[rate.vehicleClass]}, from ${rate.effectiveFrom}`;

export const listClasses = (classes: VehicleClass[]): string =>
  classes.length === VEHICLE_CLASSES.length
    ? 'any class'
    : classes.map((each) => CLASS_NAMES[each]).join(', ');

/** The first few, and how many more there are. */
export const some = (items: string[], separator = ', '): string =>
  items.slice(0, LISTED).join(separator) +
  (items.length > LISTED ? ` and ${grouped(items.length - LISTED)} more` : '');

export const inKm = (metres: number): string => `${(metres / 1000).toFixed(1)} km`;

/** Control characters, and those that turn text round, could make a terminal show what is not there. */
export const printable = (text: string): string => text.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ');

/** Rounded up, so that a size just over a limit does not read as the limit itself. */
export const megabytes = (bytes: number): string => `${Math.ceil(bytes / 10_000) / 100} MB`;
