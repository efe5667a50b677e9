import { useState } from 'react';
import { Keyboard } from 'react-native';
import { MAX_MESSAGE_LENGTH, MAX_MESSAGES } from '@contract/limits';
import type { WritingFault } from '@/core/outbox/writing';
import type { OwnReport } from '@/domain/outbox/ownReport';
import { isClosed } from '@/domain/report/followUp';
import { useFormat } from '@/hooks/useFormat';
import { changeTyped, type Typed } from '@/stores/typed';

interface Writing {
  isBusy: boolean;
  fault?: WritingFault;
  /** What to say under the form. A faulty field says it itself. */
  error?: string;
  type: (change: Typed) => Promise<void>;
  /** Tells whether it became a message. */
  send: (work: () => Promise<WritingFault | undefined>) => Promise<boolean>;
}

/** What the two forms that write to the control centre share. `standing` is a fault that needs no try to show. */
export function useWriting(report: OwnReport, standing?: WritingFault): Writing {
  const { t } = useFormat();
  const [isBusy, setIsBusy] = useState(false);
  const [isKept, setIsKept] = useState(true);
  const [lastFault, setLastFault] = useState<WritingFault>();

  const fault = isClosed(report) ? 'closed' : (standing ?? lastFault);
  let error = isKept ? undefined : t('followUp.box.unkept');
  if (fault && fault !== 'fields')
    error = t(`followUp.fault.${fault}`, { length: MAX_MESSAGE_LENGTH, max: MAX_MESSAGES });

  return {
    isBusy,
    fault,
    error,
    async type(change) {
      setLastFault((last) => (last === 'fields' ? last : undefined));
      setIsKept(await changeTyped(report.key, change));
    },
    async send(work) {
      if (isBusy) return false;
      setIsBusy(true);
      const result = await work();
      setIsBusy(false);
      setLastFault(result);
      if (result) return false;
      setIsKept(true);
      Keyboard.dismiss();
      return true;
    },
  };
}
