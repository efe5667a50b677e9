import type { ReactElement } from 'react';
import { INCIDENT_TYPES } from '@contract/incidents';
import { TYPE_ICONS } from '@/components/incidents/looks';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { editDraft } from '@/core/drafting/editDraft';
import { useFormat } from '@/hooks/useFormat';
import { useDraft } from '@/stores/draft';
import { makeStyles, radius, size, space, useTheme } from '@/theme';
import { useFault } from './useFault';

export function TypeTiles(): ReactElement {
  const { t } = useFormat();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const chosen = useDraft((state) => state.draft?.type);
  return (
    <Card title={t('report.whatHappened')}>
      <Inline wraps role="radiogroup" aria-label={t('report.whatHappened')} style={styles.tiles}>
        {INCIDENT_TYPES.map((type) => {
          const isOn = type === chosen;
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isOn}
              onPress={() => editDraft({ type })}
              style={[styles.tile, isOn && styles.on]}
              testID={`report-type-${type}`}
            >
              <Icon name={isOn ? 'checkmark-circle' : TYPE_ICONS[type]} color="accent" size="huge" />
              <Text
                variant="label"
                color={isOn ? 'accent' : 'text'}
                isMedium
                isCentred={!isLargeText}
                fills={isLargeText}
              >
                {t(`report.type.${type}`)}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
      <FieldError message={useFault('type')} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, isLargeText }) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    // Large text makes them rows, so that all six still fit on one screen.
    ...(isLargeText
      ? { flexBasis: '100%', flexDirection: 'row', gap: space.md, padding: space.sm }
      : { flexBasis: '30%', gap: space.xs, paddingVertical: space.md }),
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: size.ring,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
