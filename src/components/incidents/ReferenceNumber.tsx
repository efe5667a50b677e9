import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { size, space, typeScale } from '@/theme';
import { copy } from '../share';
import { IconButton } from '../ui/Button';
import { Inline, Stack } from '../ui/layout';
import { Text } from '../ui/Text';

const SIZES = ['display', 'title', 'heading', 'body', 'label'] as const;
/** Of a capital or a figure in Inter, in ems, with a little to spare. */
const CHARACTER_WIDTH = 0.68;

interface Props {
  reference: string;
  isLarge?: boolean;
  /** One more icon button. */
  children?: ReactNode;
  testID: string;
}

/** As large as fits on one line of a card. One too long for the smallest size wraps, and is never cut. */
export function ReferenceNumber({ reference, isLarge, children, testID }: Props): ReactElement {
  const { t } = useFormat();
  const beside = 2 * (space.gutter + space.lg) + (children ? 2 : 1) * size.target - space.md;
  const room = Math.min(useWindowDimensions().width, size.column) - beside;
  const largestPx = room / (reference.length * CHARACTER_WIDTH);
  const variant = SIZES.slice(isLarge ? 0 : 1).find((each) => typeScale[each].size <= largestPx) ?? 'label';
  const { size: px, maxScale = Infinity } = typeScale[variant];
  return (
    <Inline style={buttonsAtEdge}>
      <Stack fills>
        <Text variant="label" color="secondary">
          {t('history.reference')}
        </Text>
        <Text
          variant={variant}
          isMedium
          maxScale={largestPx < px ? undefined : Math.min(maxScale, largestPx / px)}
          selectable
          testID={testID}
        >
          {reference}
        </Text>
      </Stack>
      <IconButton
        icon="copy-outline"
        color="accent"
        label={t('common.copy')}
        onPress={() => copy(reference)}
      />
      {children}
    </Inline>
  );
}

const buttonsAtEdge = { gap: 0, marginRight: -space.md };
