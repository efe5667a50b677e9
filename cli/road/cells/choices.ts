import type { Amenity, AmenityCategory, ContactRole, Plaza, VehicleClass } from '../../../contract/reference';
import { CLASS_NAMES } from '../words';
import { CellError, quoted, spelling } from './cell';

/** Reads a choice by its code or any of its names. The first name is the one that a message suggests. */
function choiceReader<T extends string>(
  what: string,
  names: Record<T, string[]>,
  simplify = spelling,
): (text: string) => T {
  const codes = Object.keys(names) as T[];
  const known = new Map(
    codes.flatMap((code) => [code, ...names[code]].map((name) => [simplify(name), code] as const)),
  );
  return (text) => {
    const code = known.get(simplify(text));
    if (code) return code;
    throw new CellError(
      `${quoted(text)} is not ${what}. Use one of: ${codes.map((each) => names[each][0]).join(', ')}.`,
    );
  };
}

const CLASS_FILLER = /\b(or|and|vehicles?)\b|(?<=axle)s/gi;

export const readVehicleClass = choiceReader<VehicleClass>(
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
  (text) => spelling(text.replace(CLASS_FILLER, '')),
);

export const readCategory = choiceReader<AmenityCategory>('a category', {
  ATM: ['ATM'],
  HOSPITAL: ['Hospital'],
  RESTAURANT: ['Restaurant', 'Dhaba', 'Food court'],
  POLICE: ['Police', 'Police station'],
  TOLL_PLAZA: ['Toll plaza', 'Fee plaza'],
  WORKSHOP: ['Workshop', 'Garage'],
  FUEL: ['Fuel', 'Fuel station', 'Petrol pump', 'Petrol bunk'],
});

export const readSide = choiceReader<Amenity['side']>('a side', {
  LHS: ['LHS', 'Left'],
  RHS: ['RHS', 'Right'],
  BOTH: ['BOTH', 'Both sides', 'BHS'],
});

export const readDirection = choiceReader<NonNullable<Plaza['direction']>>('a direction', {
  UP: ['UP', 'LHS'],
  DOWN: ['DOWN', 'DN', 'RHS'],
  BOTH: ['BOTH', 'Both ways'],
});

export const readRole = choiceReader<ContactRole>('a role', {
  CONTROL: ['Control', 'Control centre', 'Control center', 'Control room'],
  POLICE: ['Police'],
  HELPLINE: ['Helpline', 'Highway helpline'],
});

const readAnswer = choiceReader('an answer', { true: ['Yes', 'Y', '1'], false: ['No', 'N', '0'] });

export const readYesNo = (text: string): boolean => readAnswer(text) === 'true';
