import type { ReactElement } from 'react';
import { MAX_DESCRIPTION_LENGTH } from '@contract/limits';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { editDraft } from '@/core/drafting/editDraft';
import { useFormat } from '@/hooks/useFormat';
import { currentDraft, useDraft } from '@/stores/draft';
import { useFault } from './useFault';

/** Touching a field starts the report, so its place does not drift while the user finds the words. */
const startDraft = (): void => void editDraft();

// Each part reads its own slice of the draft, so that typing redraws only its field.

function DescriptionField(): ReactElement {
  const { t } = useFormat();
  const description = useDraft((state) => state.draft?.description ?? '');
  return (
    <TextField
      label={t('report.description')}
      aside={`${[...description].length}/${MAX_DESCRIPTION_LENGTH}`}
      multiline
      value={description}
      error={useFault('description')}
      onFocus={startDraft}
      onChangeText={(text) => editDraft({ description: text })}
      testID="report-description"
    />
  );
}

function addPhrase(phrase: string): void {
  const description = currentDraft()?.description.trimEnd() ?? '';
  if (description.includes(phrase)) return;
  const joint = /^$|[.।!?,]$/.test(description) ? ' ' : ', ';
  void editDraft({ description: (description + joint + phrase).trimStart() });
}

function Phrases(): ReactElement | null {
  const { t } = useFormat();
  const type = useDraft((state) => state.draft?.type);
  if (!type) return null;
  return (
    <Inline wraps>
      {(['a', 'b', 'c'] as const).map((slot) => {
        const phrase = t(`report.phrases.${type}.${slot}`);
        return (
          <Chip
            key={slot}
            icon="add"
            label={phrase}
            onPress={() => addPhrase(phrase)}
            testID="report-phrase"
          />
        );
      })}
    </Inline>
  );
}

function PhoneField(): ReactElement {
  const { t } = useFormat();
  return (
    <TextField
      label={t('report.phone')}
      placeholder={t('report.phoneHint')}
      inputMode="tel"
      autoComplete="tel"
      value={useDraft((state) => state.draft?.phone ?? '')}
      error={useFault('phone')}
      onFocus={startDraft}
      onChangeText={(phone) => editDraft({ phone })}
      testID="report-phone"
    />
  );
}

export function DetailsCard(): ReactElement {
  const { t } = useFormat();
  return (
    <Card title={t('report.details')}>
      <Phrases />
      <DescriptionField />
      <PhoneField />
    </Card>
  );
}
