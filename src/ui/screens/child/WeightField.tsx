import {
  fromKg,
  otherWeightUnit,
  parseWeight,
  WEIGHT_RANGE_KG,
  WEIGHT_UNITS,
  weightDoubt,
  type WeightUnit,
} from '../../../domain/children/weight';
import type { CalendarDate, Instant } from '../../../domain/records';
import { ageText, weightText } from '../../../i18n/childPhrases';
import type { Words } from '../../../i18n/words';
import { useWords } from '../../hooks/appContext';
import { Chips } from '../../primitives/Chips';
import { ask } from '../../primitives/Dialog';
import { TextField } from '../../primitives/TextField';

export interface TypedWeight {
  text: string;
  unit: WeightUnit;
}

export function weightProblem(words: Words, { text, unit }: TypedWeight): string | null {
  const { t, format } = words;
  const { problem } = parseWeight(text, unit);
  if (!problem) return null;
  return t(`weight.problem.${problem}`, {
    unit: t(`units.name.${unit}`),
    example: format.number(12.5),
    gramsExample: weightText(words, 3.5),
    min: weightText(words, WEIGHT_RANGE_KG.min, unit),
    max: weightText(words, WEIGHT_RANGE_KG.max, unit),
  });
}

/** Asks once about a weight that doesn't fit the age. Resolves to what was meant, or undefined to go back. */
export async function confirmWeight(
  words: Words,
  kg: number,
  unit: WeightUnit,
  birthDate: CalendarDate,
  now: Instant,
) {
  const doubt = weightDoubt(kg, unit, birthDate, now);
  const asTyped = { kg, unit };
  if (!doubt) return asTyped;
  const { t, format } = words;
  const { fit, likelyKg } = doubt;
  const weight = weightText(words, kg, unit);
  const other = t(`units.${otherWeightUnit(unit)}`, { value: format.number(fromKg(kg, unit), 2) });
  const title = likelyKg
    ? t('weight.didYouMean', { other, converted: weightText(words, likelyKg, unit) })
    : t('weight.isItRight', { weight });
  return ask<typeof asTyped>(
    {
      title,
      body: t(`weight.doubt.${fit}`, { weight, age: ageText(words, birthDate, now) }),
      icon: 'weight',
    },
    [
      ...(likelyKg
        ? [
            {
              label: t('weight.use', { weight: other }),
              kind: 'primary' as const,
              answer: { kg: likelyKg, unit: otherWeightUnit(unit) },
            },
          ]
        : []),
      { label: t('weight.keep', { weight }), answer: asTyped },
      { label: t('weight.change'), kind: 'link' },
    ],
  );
}

interface WeightFieldProps {
  value: TypedWeight;
  hint: string;
  error?: string;
  autoFocus?: boolean;
  onChange(value: TypedWeight): void;
}

export function WeightField({ value, hint, onChange, ...field }: WeightFieldProps) {
  const words = useWords();
  const { t } = words;
  const kg = parseWeight(value.text, value.unit).value;
  return (
    <TextField
      label={t('weight.label', { unit: t(`units.name.${value.unit}`) })}
      hint={kg ? t('weight.echo', { weight: weightText(words, kg, otherWeightUnit(value.unit)) }) : hint}
      {...field}
      inputMode="decimal"
      value={value.text}
      onChangeText={(text) => onChange({ ...value, text })}
      beside={
        <Chips
          compact
          label={t('weight.unit')}
          options={WEIGHT_UNITS}
          selected={value.unit}
          nameOf={(unit) => t(`units.name.${unit}`)}
          onSelect={(unit) => onChange({ ...value, unit })}
        />
      }
    />
  );
}
