import { useState, type ComponentProps, type ReactElement } from 'react';
import { numberToDial } from '@/domain/road/numberToDial';
import { useFormat } from '@/hooks/useFormat';
import { dial } from '@/services/device/dialer';
import { Button } from './ui/Button';
import { FieldError } from './ui/FieldError';
import { Stack } from './ui/layout';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { number: string };

/** Opens the dialer, and shows the number to dial by hand if that fails. A listing with no whole number has no button. */
export function CallButton({ number: listing, ...button }: Props): ReactElement | null {
  const { t } = useFormat();
  const [hasFailed, setHasFailed] = useState(false);
  const number = numberToDial(listing);
  if (!number) return null;
  return (
    <Stack gap="xs">
      <Button icon="call" onPress={async () => setHasFailed(!(await dial(number)))} {...button} />
      <FieldError message={hasFailed ? t('sos.dialFailed', { number }) : undefined} />
    </Stack>
  );
}
