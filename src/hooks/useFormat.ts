import type { Format } from '@/helpers/format';
import { selectFormat } from '@/stores/currentFormat';
import { useSettings } from '@/stores/settings';

/** Words, figures and dates in the user's language and units. */
export const useFormat = (): Format => useSettings(selectFormat);
