import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { STATUS_LOOKS } from '@/components/incidents/looks';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { timelineOf, type TimelineFacts } from '@/domain/timeline/timeline';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, radius, size, space } from '@/theme';

const DOT = 28;

interface StepProps {
  /** Absent for a step that is still to come. */
  icon?: IconName;
  joinsNext: 'done' | 'toCome' | 'none';
  children: ReactNode;
}

function Step({ icon, joinsNext, children }: StepProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="listitem" accessible style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, icon ? styles.done : styles.hollow]}>
          {icon && <Icon name={icon} color="accentText" size="small" />}
        </View>
        {joinsNext !== 'none' && <View style={[styles.joint, joinsNext === 'done' && styles.done]} />}
      </View>
      <Stack
        fills
        style={joinsNext !== 'none' && styles.spaced}
        testID={icon ? 'timeline-step' : 'timeline-to-come'}
      >
        {children}
      </Stack>
    </View>
  );
}

export function TimelineCard({ facts }: { facts: TimelineFacts }): ReactElement {
  const { t, when, duration, inLanguage } = useFormat();
  const now = useNow();
  const { happened, toCome } = timelineOf(facts);
  const afterLast = toCome.length > 0 ? 'toCome' : 'none';

  return (
    <Card title={t('history.timeline')}>
      <View role="list">
        {happened.map((step, index) => (
          <Step
            key={index}
            icon={step.status === 'NOTE' ? 'chatbox-outline' : STATUS_LOOKS[step.status].icon}
            joinsNext={index < happened.length - 1 ? 'done' : afterLast}
          >
            <Text isMedium>
              {t(
                step.status === 'QUEUED' || step.status === 'NOTE'
                  ? `history.step.${step.status}`
                  : `history.status.${step.status}`,
              )}
            </Text>
            {step.at !== undefined && (
              <Text variant="caption" color="muted">
                {when(step.at, now)}
                {step.sincePreviousMs !== undefined &&
                  ` · ${t('history.later', { duration: duration(step.sincePreviousMs) })}`}
              </Text>
            )}
            {!!step.note && (
              <Text variant="label" color="secondary">
                {inLanguage(step.note, step.noteHi)}
              </Text>
            )}
          </Step>
        ))}
        {toCome.map((status, index) => (
          <Step key={status} joinsNext={index < toCome.length - 1 ? 'toCome' : 'none'}>
            <Text color="muted">{t(`history.toCome.${status}`)}</Text>
          </Step>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: { width: DOT, height: DOT, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  done: { backgroundColor: colors.accent },
  hollow: { borderWidth: size.ring, borderColor: colors.outline },
  joint: { flex: 1, width: size.ring, backgroundColor: colors.hairline },
  spaced: { paddingBottom: space.lg },
}));
