import { readRoadOutline } from '../../../config/readRoadOutline';
import { DEFAULT_ROAD_PATH } from '../../../cli/road/roadFile';
import { phone } from '../phone';

const road = readRoadOutline(DEFAULT_ROAD_PATH);

export default {
  get expoConfig() {
    return { extra: { road, hasMapsKey: { android: phone.hasMapsKey, ios: phone.hasMapsKey } } };
  },
};
