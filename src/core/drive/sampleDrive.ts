import { inRoadOrder, toMetres } from '@/domain/road/chainage';
import { useDrive } from '@/stores/drive';
import { currentRoad } from '@/stores/reference';
import { useSettings } from '@/stores/settings';
import { startPretending, stopPretending } from '../position/pretendDrive';
import { isAnnouncing } from './announcer';
import { endDrive, startDrive } from './driving';

const PACE_KMH = 78;
/** Leaves a minute of the two for the voice. */
const ROAD_TAKES_SECONDS = 58;

/** A real drive from one end of the road to the other, on pretend positions that hurry while nothing is being said. */
export function startSampleDrive(): void {
  const places = inRoadOrder(currentRoad().interchanges);
  const [entry, exit] = [places[0]!, places.at(-1)!];
  const [fromM, leavesAtM] = [toMetres(entry.chainageKm), toMetres(exit.chainageKm)];
  const hurry = { mps: (leavesAtM - fromM) / ROAD_TAKES_SECONDS, isHeldBack: isAnnouncing, leavesAtM };

  endDrive();
  startPretending(fromM, { direction: 'UP', pace: PACE_KMH, hasGps: true, hurry });
  startDrive({ entryId: entry.id, exitId: exit.id, vehicleClass: useSettings.getState().vehicleClass });
  const stopListening = useDrive.subscribe(({ drive }) => {
    if (drive) return;
    stopListening();
    stopPretending();
  });
}
