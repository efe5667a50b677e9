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

export const hi = {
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
