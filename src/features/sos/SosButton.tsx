import type { ReactElement } from 'react';
import { closeAllSheets } from '@/components/sheets/SheetHost';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { openSos } from '@/stores/sos';
import { makeStyles, radius, size, space } from '@/theme';

function open(): void {
  closeAllSheets();
  openSos();
}

export function SosButton(): ReactElement {
  const { t } = useFormat();
  return (
    <Touchable
      aria-label={t('sos.open')}
      onPress={open}
      tapRule="urgent"
      style={useStyles().button}
      testID="sos-open"
    >
      <Icon name="call" color="sosText" size="small" />
      <Text color="sosText" isMedium maxScale={1.25}>
        {t('sos.button')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.sos,
  },
}));
