import { currentDraft } from '@/stores/draft';
import { currentDrive } from '@/stores/drive';
import { currentHere } from '@/stores/position';
import { moveDraftToGps } from '../drafting/editDraft';
import { say } from './announcer';

/** Starts a report that holds this place, and tells whether it did. One that is half written is left as it is. */
export function holdPlace(): boolean {
  if (currentDraft() || !currentHere()) return false;
  moveDraftToGps();
  return true;
}

/** For a driver whose eyes are on the road, and who must not think that the report has gone. */
export function sayPlaceIsHeld(): void {
  if (!currentDrive()?.isMuted) void say(({ t }) => t('drive.say.held'));
}
