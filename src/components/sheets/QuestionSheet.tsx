import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

interface Props {
  question: string;
  consequence: string;
  confirmLabel: string;
  kind?: 'danger' | 'primary';
  onConfirm: () => void;
  onClose: () => void;
}

export function QuestionSheet(props: Props): ReactElement {
  const { question, consequence, confirmLabel, kind = 'danger', onConfirm, onClose } = props;
  const { t } = useFormat();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={question} onClose={onClose}>
      <Text color="secondary">{consequence}</Text>
      <Button kind={kind} label={confirmLabel} onPress={confirm} testID="confirm" />
      <Button label={t('common.cancel')} onPress={onClose} testID="cancel" />
    </Sheet>
  );
}
