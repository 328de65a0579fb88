import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import {
  isSameLabel,
  isUsualStrength,
  LIQUID_MG_PER_ML,
  parseStrength,
  presetsFor,
  SOLID_MG,
  type Strength,
} from '../../../domain/dosing/strength';
import { DOSE_FORMS, type Medicine } from '../../../domain/records';
import { medicineWord, mgPerMlText, strengthText } from '../../../i18n/dosePhrases';
import { useWords } from '../../hooks/appContext';
import { Button } from '../../primitives/Button';
import { Chips } from '../../primitives/Chips';
import { FieldError } from '../../primitives/Field';
import { Row, Section, Stack } from '../../primitives/Layout';
import { Notice } from '../../primitives/Notice';
import { Sheet } from '../../primitives/Sheet';
import { Text } from '../../primitives/Text';
import { TextField } from '../../primitives/TextField';

interface StrengthSheetProps {
  medicine: Medicine;
  current: Strength | null;
  onChoose(strength: Strength): void;
  onClose(): void;
}

export function StrengthSheet({ medicine, current, onChoose, onClose }: StrengthSheetProps) {
  const words = useWords();
  const { t } = words;
  // Neither number is prefilled: a ready "1 mL" would turn "2,4%" into a tenth of the real strength.
  const [typed, setTyped] = useState({ form: current?.form ?? 'liquid', mg: '', ml: '', submitted: false });
  const change = (changes: Partial<typeof typed>) => setTyped({ ...typed, submitted: false, ...changes });
  const isLiquid = typed.form === 'liquid';
  const presets = presetsFor(medicine, words.region);
  const { value, problem } = parseStrength(medicine, typed);
  const questioned = typed.submitted && value;

  function choose(strength: Strength) {
    onChoose(strength);
    onClose();
  }

  function submit() {
    if (value && isUsualStrength(medicine, value)) return choose(value);
    if (value) Keyboard.dismiss();
    change({ submitted: true });
  }

  function problemText() {
    if (problem !== 'implausible') return problem && t(`strength.problem.${problem}`);
    return isLiquid
      ? t('strength.problem.liquid', LIQUID_MG_PER_ML[medicine])
      : t('strength.problem.solid', SOLID_MG[medicine]);
  }

  // It keeps its place under the question, so that a double tap can't answer it.
  const footer = (
    <Button
      label={t('strength.use')}
      detail={(value && mgPerMlText(words, value)) ?? undefined}
      disabled={typed.submitted}
      onPress={submit}
    />
  );
  return (
    <Sheet title={t('strength.title')} footer={footer} onClose={onClose}>
      <Chips
        label={t('strength.form')}
        options={DOSE_FORMS}
        selected={typed.form}
        nameOf={(form) => t(`strength.forms.${form}`)}
        onSelect={(form) => change({ form })}
      />
      {isLiquid && !questioned && (
        <Section title={t('strength.presets')}>
          <Chips
            label={t('strength.presets')}
            options={presets}
            selected={presets.find((preset) => current && isSameLabel(preset, current))}
            nameOf={(preset) => strengthText(words, preset)}
            onSelect={choose}
          />
          <Text variant="small" tone="second">
            {t('strength.custom')}
          </Text>
        </Section>
      )}
      <Row gap="m" style={styles.numbers}>
        <Stack fill>
          <TextField
            label={t(isLiquid ? 'strength.mg' : 'strength.mgEach')}
            inputMode="decimal"
            value={typed.mg}
            onChangeText={(mg) => change({ mg })}
          />
        </Stack>
        {isLiquid && (
          <Stack fill>
            <TextField
              label={t('strength.ml')}
              inputMode="decimal"
              value={typed.ml}
              onChangeText={(ml) => change({ ml })}
            />
          </Stack>
        )}
      </Row>
      <FieldError message={typed.submitted ? problemText() : null} />
      {questioned && (
        <Notice
          tone="warning"
          title={t('strength.unusualTitle')}
          body={t('strength.unusualBody', {
            strength: strengthText(words, questioned),
            medicine: medicineWord(words, medicine),
          })}
          action={{
            label: t('strength.unusualConfirm', { strength: strengthText(words, questioned) }),
            onPress: () => choose(questioned),
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ numbers: { alignItems: 'flex-end' } });
