import type { Estimate } from '@/domain/tolls/estimate';
import type { Format } from '@/helpers/format';
import { fareWords } from '@/helpers/tollWords';
import type { PlannedJourney } from './PlannedJourney';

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
export function tripMessage({ reference, route, trip, estimate }: PlannedJourney, format: Format): string {
  const { t, name } = format;
  const { distance, time } = estimateWords(estimate, format);
  return [
    t('plan.fromTo', { entry: name(route.entry), exit: name(route.exit) }),
    [distance, time].filter(Boolean).join(' · '),
    t('plan.shared.toll', {
      vehicle: t(`road.vehicle.${trip.vehicleClass}`),
      toll: fareWords(estimate.toll.total, format),
    }),
    ...estimate.toll.lines.map(({ kind, paidAt, fare }) => {
      const place = kind === 'pair' ? t('plan.shared.atExit', { exit: name(paidAt) }) : name(paidAt);
      return `- ${place}: ${fareWords(fare, format)}`;
    }),
    ...(reference.demo ? [t('plan.shared.demo')] : []),
  ].join('\n');
}
