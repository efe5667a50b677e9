import type { Interchange } from '@contract/reference';
import type { Estimate } from '@/domain/tolls/estimate';
import type { Format } from '@/helpers/format';
import type { PlannedJourney } from './PlannedJourney';

/** "Mysuru" for "Mysuru (Outer Ring Road)", where room is short. */
export const shortName = (place: Interchange, format: Format): string =>
  format.name(place).replace(/\s+\(.*\)$/, '');

export function estimateWords(
  { distanceM, minutes, toll }: Estimate,
  format: Format,
): { distance: string; time?: string; toll?: string } {
  return {
    distance: format.distance(distanceM),
    time: minutes === undefined ? undefined : format.minutes(minutes),
    toll: toll.total === undefined ? undefined : format.rupees(toll.total),
  };
}

/** The trip as a message to send to someone. */
export function tripMessage({ route, trip, estimate }: PlannedJourney, format: Format): string {
  const { t, name, rupees } = format;
  const { distance, time, toll } = estimateWords(estimate, format);
  return [
    t('plan.fromTo', { entry: name(route.entry), exit: name(route.exit) }),
    [distance, time].filter(Boolean).join(' · '),
    `${t('plan.toll')} (${t(`road.vehicle.${trip.vehicleClass}`)}): ${toll ?? t('tolls.noRate')}`,
    ...estimate.toll.lines.map(
      ({ plaza, fare }) => `- ${name(plaza)}: ${fare === undefined ? t('tolls.noRate') : rupees(fare)}`,
    ),
  ].join('\n');
}
