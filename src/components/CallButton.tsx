import { useState, type ComponentProps, type ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { dial } from '@/services/device/dialer';
import { Button } from './ui/Button';
import { FieldError } from './ui/FieldError';
import { Stack } from './ui/layout';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { number: string };

/** Opens the dialer, and shows the number to dial by hand if that fails. */
export function CallButton({ number, ...button }: Props): ReactElement {
  const { t } = useFormat();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Stack gap="xs">
      <Button icon="call" onPress={async () => setHasFailed(!(await dial(number)))} {...button} />
      <FieldError message={hasFailed ? t('sos.dialFailed', { number }) : undefined} />
    </Stack>
  );
}
