import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { bestKnown } from '@/domain/position/whereabouts';
import { ownReportMessage, whereaboutsMessage } from '@/helpers/shareWords';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { clockCorrectionMs } from '@/services/clock';
import { copyText, shareText } from '@/services/device/sharing';
import { usePosition } from '@/stores/position';
import { useReportToQuote } from './useReportToQuote';

/** Shares the caller's place, or failing that their open report's. With neither there is no button. */
export function SosShare(): ReactElement | null {
  const format = useFormat();
  const road = useRoad();
  const place = usePosition(({ here, rough }) => bestKnown(here, rough));
  const report = useReportToQuote();
  // Toasts stay under the sheet, so the button itself says what became of a copy.
  const [result, setResult] = useState<'copied' | 'copyFailed'>();
  const label = format.t(result ? `common.${result}` : 'sos.share');
  useAnnouncement(result && label);
  if (!place && !report) return null;

  async function share(): Promise<void> {
    const text = place
      ? whereaboutsMessage(road, { place, at: place.takenAt + (clockCorrectionMs() ?? 0) }, report, format)
      : ownReportMessage(road, report!, format);
    if (!(await shareText(text))) setResult((await copyText(text)) ? 'copied' : 'copyFailed');
  }
  return (
    <IconButton
      icon={result === 'copied' ? 'copy' : result ? 'alert-circle-outline' : 'share-social-outline'}
      color="accent"
      label={label}
      onPress={share}
      testID="sos-share"
    />
  );
}
