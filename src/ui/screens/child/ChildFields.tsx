import { birthDateProblem, isCalendarDate, noonOn, toCalendarDate } from '../../../domain/children/age';
import { ageAndBirth } from '../../../i18n/childPhrases';
import { useHost } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import { Chips } from '../../primitives/Chips';
import { Field } from '../../primitives/Field';
import { Hint } from '../../primitives/Notice';
import { TextField } from '../../primitives/TextField';
import { SHARING_CHOICES, type ChildForm } from './useChildForm';
import { WeightField } from './WeightField';

interface ChildFieldsProps {
  form: ChildForm;
  /** The profile is another caregiver's, so only the weight can be changed. */
  weightOnly?: boolean;
}

export function ChildFields({ form, weightOnly }: ChildFieldsProps) {
  const { words, DateField } = useHost();
  const { t } = words;
  const now = useNow();
  const { name, birthDate, weight, sharing } = form.values;
  return (
    <>
      {weightOnly ? (
        <Hint icon="lock">{t('child.notYours', { name })}</Hint>
      ) : (
        <>
          <TextField
            label={t('child.name')}
            autoCapitalize="words"
            autoCorrect={false}
            value={name}
            error={form.errorOf('name')}
            onChangeText={(text) => form.set('name', text)}
          />
          <Field
            label={t('child.birthDate')}
            error={form.errorOf('birthDate')}
            hint={birthDateProblem(birthDate, now) ? null : ageAndBirth(words, birthDate, now)}
          >
            <DateField
              label={t('child.birthDate')}
              mode="date"
              value={isCalendarDate(birthDate) ? noonOn(birthDate) : null}
              onChange={(at) => form.set('birthDate', at === null ? '' : toCalendarDate(at))}
            />
          </Field>
        </>
      )}
      <WeightField
        value={weight}
        hint={t('weight.optional')}
        error={form.errorOf('weight')}
        onChange={form.setWeight}
      />
      {form.asksSharing && (
        <Field label={t('family.sharing')} error={form.errorOf('sharing')}>
          <Chips
            label={t('family.sharing')}
            options={SHARING_CHOICES}
            selected={sharing}
            nameOf={(choice) => t(`family.${choice}`)}
            onSelect={(choice) => form.set('sharing', choice)}
          />
        </Field>
      )}
    </>
  );
}
