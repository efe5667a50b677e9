import { alerts } from './alerts';
import { amenities } from './amenities';
import { common } from './common';
import { drive } from './drive';
import { followUp } from './followUp';
import { history } from './history';
import { plan } from './plan';
import { report } from './report';
import { road } from './road';
import { settings } from './settings';
import { sos } from './sos';
import { tolls } from './tolls';

export const en = {
  alerts,
  amenities,
  common,
  drive,
  followUp,
  history,
  plan,
  report,
  road,
  settings,
  sos,
  tolls,
};

type AnyWords<Node> = { [Name in keyof Node]: Node[Name] extends string ? string : AnyWords<Node[Name]> };

/** The shape that every language must fill. */
export type Strings = AnyWords<typeof en>;
