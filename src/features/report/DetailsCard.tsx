import type { ReactElement } from 'react';
import { MAX_DESCRIPTION_LENGTH } from '@contract/limits';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { editDraft } from '@/core/drafting/editDraft';
import { readMobileNumber, withoutMobileNumbers } from '@/domain/report/typedNumbers';
import { formatFor } from '@/helpers/format';
import { useFormat } from '@/hooks/useFormat';
import { LANGUAGES } from '@/i18n';
import { currentDraft, useDraft } from '@/stores/draft';
import { useFault } from './useFault';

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
      onChangeText={(text) => editDraft({ description: text })}
      testID="report-description"
    />
  );
}

/** Says, as it is typed, what becomes of a mobile number in the public text. */
function NumberNote(): ReactElement | null {
  const { t } = useFormat();
  const number = useDraft(({ draft }) => withoutMobileNumbers(draft?.description ?? '').numbers[0]);
  const isCallback = useDraft(
    ({ draft }) => !draft?.phone.trim() || readMobileNumber(draft.phone) === number,
  );
  if (!number) return null;
  return (
    <Text variant="label" color="accent" role="status" testID="report-number-note">
      {t(isCallback ? 'report.numberIsCallback' : 'report.numberLeftOut', { number })}
    </Text>
  );
}

const OPPOSITES = ['report.phrases.ACCIDENT.a', 'report.phrases.ACCIDENT.b'] as const;

/** Each takes the other's place, in whichever language that was added. */
function opposedTo(phrase: string): string[] {
  const pairs = LANGUAGES.map((language) => OPPOSITES.map((key) => formatFor(language, 'km').t(key)));
  const side = pairs.map((pair) => pair.indexOf(phrase)).find((index) => index >= 0);
  return side === undefined ? [] : pairs.map((pair) => pair[1 - side]!);
}

function addPhrase(phrase: string): void {
  const description = currentDraft()?.description.trimEnd() ?? '';
  if (description.includes(phrase)) return;
  const opposed = opposedTo(phrase).find((other) => description.includes(other));
  if (opposed) return void editDraft({ description: description.replace(opposed, phrase) });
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
      <NumberNote />
      <PhoneField />
    </Card>
  );
}
