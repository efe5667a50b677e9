import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { STATUS_LOOKS } from '@/components/incidents/looks';
import { MessageState } from '@/components/incidents/MessageState';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { OwnMessage } from '@/domain/outbox/messages';
import type { OwnReport } from '@/domain/outbox/ownReport';
import { withMessages } from '@/domain/report/followUp';
import { timelineOf, type TimelineStep } from '@/domain/timeline/timeline';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, radius, size, space } from '@/theme';
import type { IncidentView } from './incidentView';

const DOT = 28;

type Joint = 'done' | 'toCome' | 'none';

interface StepProps {
  /** Absent for a step that is still to come. */
  icon?: IconName;
  /** The reporter's own words, which may have buttons that a screen reader must reach one by one. */
  isMessage?: boolean;
  joinsNext: Joint;
  children: ReactNode;
}

function Step({ icon, isMessage, joinsNext, children }: StepProps): ReactElement {
  const styles = useStyles();
  const stepId = icon ? 'timeline-step' : 'timeline-to-come';
  return (
    <View role="listitem" accessible={!isMessage} style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, icon ? styles.done : styles.hollow, isMessage && styles.tinted]}>
          {icon && <Icon name={icon} color={isMessage ? 'accent' : 'accentText'} size="small" />}
        </View>
        {joinsNext !== 'none' && <View style={[styles.joint, joinsNext === 'done' && styles.done]} />}
      </View>
      <Stack fills style={joinsNext !== 'none' && styles.spaced} testID={isMessage ? 'message-row' : stepId}>
        {children}
      </Stack>
    </View>
  );
}

function Happened({ step, joinsNext }: { step: TimelineStep; joinsNext: Joint }): ReactElement {
  const { t, when, duration, inLanguage } = useFormat();
  const now = useNow();
  const { status, at, sincePreviousMs, note, noteHi } = step;
  const later = sincePreviousMs !== undefined && t('history.later', { duration: duration(sincePreviousMs) });
  return (
    <Step icon={status === 'NOTE' ? 'chatbox-outline' : STATUS_LOOKS[status].icon} joinsNext={joinsNext}>
      <Text isMedium>
        {t(status === 'QUEUED' || status === 'NOTE' ? `history.step.${status}` : `history.status.${status}`)}
      </Text>
      {at !== undefined && (
        <Text variant="caption" color="muted">
          {[when(at, now), later].filter(Boolean).join(' · ')}
        </Text>
      )}
      {!!note && (
        <Text variant="label" color="secondary">
          {inLanguage(note, noteHi)}
        </Text>
      )}
    </Step>
  );
}

interface WrittenProps {
  report: OwnReport;
  message: OwnMessage;
  joinsNext: Joint;
}

function Written({ report, message, joinsNext }: WrittenProps): ReactElement {
  const { t, when } = useFormat();
  return (
    <Step icon="person" isMessage joinsNext={joinsNext}>
      <Stack gap="xs" style={useStyles().bubble}>
        <Text variant="caption" color="secondary">
          {t('followUp.yours')} · {when(message.writtenAt, useNow())}
        </Text>
        <Text selectable>{message.shown ?? message.text}</Text>
        <MessageState report={report} message={message} />
      </Stack>
    </Step>
  );
}

export function TimelineCard({ view }: { view: IncidentView }): ReactElement {
  const { t } = useFormat();
  const { happened, toCome } = timelineOf(view);
  const entries = withMessages(happened, view.own?.messages ?? []);
  const afterLast = toCome.length > 0 ? 'toCome' : 'none';

  return (
    <Card title={t('history.timeline')}>
      <View role="list">
        {entries.map((entry, index) => {
          const joinsNext = index < entries.length - 1 ? 'done' : afterLast;
          return 'key' in entry ? (
            <Written key={entry.key} report={view.own!} message={entry} joinsNext={joinsNext} />
          ) : (
            <Happened key={index} step={entry} joinsNext={joinsNext} />
          );
        })}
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
  tinted: { backgroundColor: colors.accentTint },
  bubble: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.field },
  hollow: { borderWidth: size.ring, borderColor: colors.outline },
  joint: { flex: 1, width: size.ring, backgroundColor: colors.hairline },
  spaced: { paddingBottom: space.lg },
}));
