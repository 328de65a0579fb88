import { weightForAge } from '../../../domain/children/weight';
import { amountRange, mgIn, suggestAmount } from '../../../domain/dosing/amount';
import { amountText, mgRangeText, mgText } from '../../../i18n/dosePhrases';
import { dotted } from '../../../i18n/words';
import { useWords } from '../../hooks/appContext';
import { Button } from '../../primitives/Button';
import { Stack } from '../../primitives/Layout';
import { Hint } from '../../primitives/Notice';
import { Text } from '../../primitives/Text';
import type { DoseForm } from './useDoseForm';

/** The range, and the suggestion while a dose is allowed. Nothing where a doctor should decide. */
export function DoseGuidance({ form }: { form: DoseForm }) {
  const words = useWords();
  const { t, format } = words;
  const { child, status, now } = form;
  const { strength } = form.values;
  if (!status.caps || child.weightKg === null || status.restriction) return null;

  const range = { lowMg: status.caps.lowMg, highMg: status.caps.doseMg };
  const amounts = strength && amountRange(range, strength);
  const suggestion = form.edited || form.moved ? null : status.suggestion;
  const suggested = suggestion && strength && suggestAmount(suggestion, strength);
  const measurable =
    strength &&
    amounts &&
    `${amounts.low < amounts.high ? `${format.number(amounts.low)}–` : ''}${amountText(words, amounts.high, strength.form)}`;

  return (
    <Stack gap="s" testID="dose-guidance">
      {suggestion && strength && suggested !== null && (
        <Button
          kind="tinted"
          ignoreStrayTap
          label={t(
            mgIn(suggested, strength) < suggestion.highMg ? 'dose.suggestedRounded' : 'dose.suggested',
            { mg: mgText(words, suggestion.highMg), amount: amountText(words, suggested, strength.form) },
          )}
          onPress={() => form.set('amount', format.number(suggested))}
        />
      )}
      {suggestion && strength && suggested === null && (
        <Hint icon="warning" tone="warning">
          {t('dose.cannotMeasure')}
        </Hint>
      )}
      {strength && !!suggested && mgIn(suggested, strength) < range.lowMg && (
        <Hint icon="info">{t('dose.belowRange', { mg: mgText(words, mgIn(suggested, strength)) })}</Hint>
      )}
      {suggestion?.limitedByDailyCap && (
        <Hint icon="warning" tone="warning">
          {t('dose.reduced')}
        </Hint>
      )}
      <Text variant="small" tone="second" centred>
        {t('dose.range', {
          // Not rounded, or 22 lb would read as 10 kg beside a limit of 99.8 mg.
          weight: t('units.kg', { value: format.number(child.weightKg, 2) }),
          range: dotted(mgRangeText(words, range.lowMg, range.highMg), measurable),
        })}
      </Text>
      {weightForAge(child.weightKg, child.birthDate, now) === 'high' && (
        <Hint icon="info">{t('dose.heavyChild', { name: child.name })}</Hint>
      )}
    </Stack>
  );
}
