import { useEffect, useRef, useState, type ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import type { Draft } from '@/domain/report/draft';
import { readKmMarker } from '@/domain/report/typedNumbers';
import type { RoadLine } from '@/domain/road/roadLine';
import { useFormat } from '@/hooks/useFormat';
import { editDraft, moveDraftTo } from '@/core/drafting/editDraft';
import { currentDraft } from '@/stores/draft';
import { useMarkerFault } from './useFault';

/** The first and last stones may stand a little beyond the line's ends, which are shown rounded. */
const END_TOLERANCE_M = 100;

export function MarkerField({ line }: { line: RoadLine }): ReactElement {
  const { t, marker } = useFormat();
  const [text, setText] = useState('');
  const [hasLeft, setHasLeft] = useState(false);

  const placeBeforeTyping = useRef<Partial<Draft>>({});

  function onRoad(typed: string): number | undefined {
    const chainageM = readKmMarker(typed);
    if (chainageM === undefined) return undefined;
    return chainageM >= line.startM - END_TOLERANCE_M && chainageM <= line.endM + END_TOLERANCE_M
      ? chainageM
      : undefined;
  }

  function type(typed: string): void {
    if (text === '')
      placeBeforeTyping.current = { point: currentDraft()?.point, placedBy: currentDraft()?.placedBy };
    setText(typed);
    setHasLeft(false);
    const chainageM = onRoad(typed);
    // "843" must not leave the place at the "84" that was typed on the way.
    if (chainageM === undefined) void editDraft(placeBeforeTyping.current);
    else moveDraftTo(line.pointAt(chainageM));
  }

  const isUnusable = text.trim() !== '' && onRoad(text) === undefined;
  useEffect(() => {
    useMarkerFault.setState(isUnusable);
    return () => useMarkerFault.setState(false);
  }, [isUnusable]);

  // "8" is on its way to "84", so a marker below the road's start is a fault only once the field is left.
  const mayGrow = !hasLeft && (readKmMarker(text) ?? Infinity) < line.startM;
  const isFaulty = isUnusable && !mayGrow;
  return (
    <TextField
      label={t('report.place.marker')}
      placeholder={t('report.place.markerExample')}
      inputMode="decimal"
      value={text}
      error={
        isFaulty
          ? t('report.place.markerRange', { from: marker(line.startM), to: marker(line.endM) })
          : undefined
      }
      onChangeText={type}
      onBlur={() => setHasLeft(true)}
      testID="report-marker"
    />
  );
}
