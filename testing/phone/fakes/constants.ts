import { join } from 'node:path';
import { DEFAULT_ROAD, readRoadOutline } from '../../../config/readRoadOutline';
import { phone } from '../phone';

const road = readRoadOutline(join(__dirname, '../../..', DEFAULT_ROAD));

export default {
  get expoConfig() {
    return { extra: { road, hasMapsKey: { android: phone.hasMapsKey, ios: phone.hasMapsKey } } };
  },
};
