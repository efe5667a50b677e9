import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Inline role="alert">
      <Icon name="alert-circle" color="danger" size="small" />
      <Text variant="label" color="danger" fills>
        {message}
      </Text>
    </Inline>
  );
}
