import type { TollLine } from '@/domain/tolls/quote';
import type { Format } from './format';

/** The plaza, or the two ends of an entry–exit fare. */
export const lineName = (line: TollLine, { t, name }: Format): string =>
  line.kind === 'pair'
    ? t('plan.fromTo', { entry: name(line.entry), exit: name(line.paidAt) })
    : name(line.paidAt);

export const fareWords = (fare: number | undefined, { t, rupees }: Format): string =>
  fare === undefined ? t('tolls.noRate') : rupees(fare);
