import { useState, type ReactElement } from 'react';
import { MAX_MESSAGE_LENGTH } from '@contract/limits';
import { CallButton } from '@/components/CallButton';
import { useControlNumber, useTakesMessages } from '@/components/incidents/reach';
import { useWriting } from '@/components/incidents/useWriting';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Columns, Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { sendPhrase, sendTypedText } from '@/core/outbox/writing';
import { messageFault } from '@/domain/outbox/messages';
import type { OwnReport } from '@/domain/outbox/ownReport';
import { isClosed } from '@/domain/report/followUp';
import { POLICE_NUMBER } from '@/domain/road/contacts';
import { PHRASES, type Phrase } from '@/helpers/messageWords';
import { useFormat } from '@/hooks/useFormat';
import { useTyped } from '@/stores/typed';
import { makeStyles, size } from '@/theme';

const COUNTED_FROM = 0.8 * MAX_MESSAGE_LENGTH;
const PHRASE_ROWS = [PHRASES.slice(0, 2), PHRASES.slice(2)];

interface Props {
  report: OwnReport;
  onFocus: () => void;
  onWritten: () => void;
}

function Call(): ReactElement {
  const number = useControlNumber();
  return <CallButton label={useFormat().t('sos.call', { number })} number={number} testID="message-call" />;
}

function Composer({ report, text, onFocus, onWritten }: Props & { text: string }): ReactElement {
  const { t } = useFormat();
  const styles = useStyles();
  const standing = messageFault(text, report);
  const { isBusy, fault, error, type, send } = useWriting(
    report,
    standing === 'empty' ? undefined : standing,
  );
  const [isHurt, setIsHurt] = useState(false);
  const isOver = fault === 'closed' || fault === 'tooMany';
  const isReady = !standing;
  const { length } = [...text.trim()];

  async function write(phrase?: Phrase): Promise<void> {
    if (phrase) setIsHurt(phrase === 'hurt');
    if (await send(() => (phrase ? sendPhrase(report.key, phrase) : sendTypedText(report.key)))) onWritten();
  }

  return (
    <Card>
      {isHurt && !isOver && (
        <Banner tone="danger" icon="medkit-outline" title={t('followUp.box.callToo')}>
          <CallButton
            kind="danger"
            label={t('sos.call', { number: POLICE_NUMBER })}
            number={POLICE_NUMBER}
            testID="message-police"
          />
        </Banner>
      )}
      {/* Send stands beside the field, so that the keyboard never hides it. */}
      <Inline style={styles.line}>
        <Stack fills>
          <TextField
            label={t('followUp.box.label')}
            aside={length >= COUNTED_FROM ? `${length}/${MAX_MESSAGE_LENGTH}` : undefined}
            placeholder={t('followUp.box.hint')}
            multiline
            onFocus={onFocus}
            value={text}
            onChangeText={(typed) => type({ text: typed })}
            testID="message-text"
          />
        </Stack>
        <IconButton
          icon="send"
          color={isReady ? 'accentText' : 'secondary'}
          label={t('followUp.box.send')}
          disabled={isBusy}
          onPress={() => write()}
          style={[styles.send, isReady && styles.ready]}
          testID="message-send"
        />
      </Inline>
      <FieldError message={error} />
      {isOver ? (
        <Call />
      ) : (
        <Stack gap="sm">
          {PHRASE_ROWS.map((phrases) => (
            <Columns key={phrases[0]}>
              {phrases.map((phrase) => (
                <Chip
                  key={phrase}
                  label={t(`followUp.phrase.${phrase}`)}
                  onPress={() => write(phrase)}
                  testID={`message-phrase-${phrase}`}
                />
              ))}
            </Columns>
          ))}
        </Stack>
      )}
    </Card>
  );
}

/** Where the backend takes no messages, a call stands in its place. Typed text shows whatever becomes of the report. */
export function MessageBox(props: Props): ReactElement | null {
  const { report } = props;
  const { t } = useFormat();
  const text = useTyped(({ byReport }) => byReport[report.key]?.text ?? '');
  const takesMessages = useTakesMessages();
  const isOpen = !isClosed(report);
  if (text || (takesMessages && isOpen)) return <Composer {...props} text={text} />;
  if (!isOpen) return null;

  const { receipt } = report;
  return (
    <Card>
      <Stack gap="xs">
        <Text isMedium>{t('followUp.callInstead.title')}</Text>
        <Text variant="label" color="secondary">
          {receipt ? t('history.chase.detail', { ref: receipt.ref }) : t('followUp.callInstead.unsent')}
        </Text>
      </Stack>
      <Call />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { alignItems: 'flex-end' },
  send: { width: size.control, height: size.control, backgroundColor: colors.field },
  ready: { backgroundColor: colors.accent },
}));
