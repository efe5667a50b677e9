import type { RoadOutline } from '@contract/reference';
import type { MessageWords, OwnMessage } from '@/domain/outbox/messages';
import type { VehicleDetails } from '@/domain/report/followUp';
import { formatFor, type Format } from './format';
import { towards } from './placeWords';

export const PHRASES = ['shoulder', 'hurt', 'arrived', 'noLonger'] as const;
export type Phrase = (typeof PHRASES)[number];

const english = (): Format => formatFor('en', 'km');

/** The operator may not read the reporter's language, so the English goes with it. */
export function phraseWords(phrase: Phrase, { t }: Format): MessageWords {
  const [shown, inEnglish] = [t, english().t].map((each) => each(`followUp.phrase.${phrase}`));
  return shown === inEnglish ? { text: shown! } : { text: `${shown} (${inEnglish})`, shown };
}

export function detailsWords(details: VehicleDetails, road: RoadOutline, format: Format): MessageWords {
  const { direction, vehicleClass, vehicleNumber, phone } = details;
  const wordsIn = (language: Format): string => {
    const { t } = language;
    const parts = [
      vehicleClass && t(`road.vehicle.${vehicleClass}`),
      vehicleNumber,
      direction && towards(road, direction, language),
      phone && t('followUp.findMe.callMe', { phone }),
    ];
    return t('followUp.findMe.message', { details: parts.filter(Boolean).join(', ') });
  };
  return { kind: 'details', text: wordsIn(english()), shown: wordsIn(format), callbackPhone: phone };
}

export interface MessageDelivery {
  message: OwnMessage;
  isInFlight: boolean;
  isReportUnsent: boolean;
  isConnected: boolean;
}

/** Where a message has got to. It says "sent" only once the backend has. */
export function messageStateWords(delivery: MessageDelivery, { t, clock }: Format): string {
  const { message, isInFlight, isReportUnsent, isConnected } = delivery;
  if (message.state === 'sent') return t('followUp.state.sent');
  if (message.state === 'refused')
    return t('followUp.state.refused', { reason: message.refusal?.message || t('report.problem.refused') });
  if (isInFlight) return t('followUp.state.sending');
  if (!isConnected) return t('report.delivery.noSignal');
  if (isReportUnsent) return t('followUp.state.afterReport');
  return message.wait
    ? t('followUp.state.nextTry', { time: clock(message.wait.until) })
    : t('report.delivery.inLine');
}
