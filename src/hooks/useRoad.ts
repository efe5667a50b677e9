import type { RoadOutline } from '@contract/reference';
import { selectRoad, useReference } from '@/stores/reference';

/** The served road, or the bundled outline until there is one. */
export const useRoad = (): RoadOutline => useReference(selectRoad);
