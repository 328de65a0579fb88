import { useState } from 'react';

import { stepAmount } from '../../../domain/dosing/amount';
import {
  amountWithStrength,
  mgPerKgText,
  mgPerMlText,
  mgText,
  strengthText,
} from '../../../i18n/dosePhrases';
import { dotted } from '../../../i18n/words';
import { useWords } from '../../hooks/appContext';
import { Card } from '../../primitives/Card';
import { Chips } from '../../primitives/Chips';
import { Field, FieldError } from '../../primitives/Field';
import { FieldButton } from '../../primitives/FieldButton';
import { Section } from '../../primitives/Layout';
import { Notice } from '../../primitives/Notice';
import { Stepper } from '../../primitives/Stepper';
import { Text } from '../../primitives/Text';
import { CapBars } from './CapBars';
import { blockTone } from './DoseBlock';
import { DoseGuidance } from './DoseGuidance';
import { StrengthSheet } from './StrengthSheet';
import type { DoseForm } from './useDoseForm';

interface DoseMeasureProps {
  form: DoseForm;
  /** Behind a block the last amount takes one line, which leaves the reasons in view. */
  startFolded: boolean;
}

function StrengthField({ form }: { form: DoseForm }) {
  const words = useWords();
  const { t } = words;
  const [choosing, setChoosing] = useState(false);
  const { medicine, strength } = form.values;
  const [lastUsed, remembered] = form.bottlesToAskAbout;
  return (
    <Field label={t('strength.title')} error={form.errorOf('strength')}>
      {lastUsed && (
        <Notice
          tone="warning"
          icon="bottle"
          title={t('strength.whichTitle')}
          body={t(remembered ? 'strength.whichBody' : 'strength.sameBody', {
            strength: strengthText(words, lastUsed),
          })}
        >
          <Chips
            label={t('strength.whichTitle')}
            options={form.bottlesToAskAbout}
            selected={null}
            nameOf={(bottle) => strengthText(words, bottle)}
            onSelect={form.chooseStrength}
          />
        </Notice>
      )}
      <FieldButton
        label={t('strength.title')}
        icon="bottle"
        value={
          strength ? strengthText(words, strength) : t(lastUsed ? 'strength.another' : 'strength.choose')
        }
        aside={strength && mgPerMlText(words, strength)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <StrengthSheet
          medicine={medicine}
          current={strength}
          onChoose={form.chooseStrength}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}

export function DoseMeasure({ form, startFolded }: DoseMeasureProps) {
  const words = useWords();
  const { t, format } = words;
  const [folded, setFolded] = useState(startFolded);
  const { amount, mg, child, check } = form;
  const { strength } = form.values;
  const isOver = !!amount && check.breaches.some((breach) => 'capMg' in breach);

  if (folded && strength && amount) {
    return (
      <Section title={t('dose.strengthAndAmount')}>
        <FieldButton
          label={t('dose.strengthAndAmount')}
          icon="bottle"
          value={amountWithStrength(words, amount, strength)}
          aside={mgText(words, mg)}
          onPress={() => setFolded(false)}
        />
        {form.status.caps && (
          <Card>
            <DoseGuidance form={form} />
            <CapBars form={form} />
          </Card>
        )}
      </Section>
    );
  }

  function step(direction: 1 | -1) {
    const startsWhole = !amount && direction > 0 && strength?.form !== 'liquid';
    const next = startsWhole ? 1 : stepAmount(amount ?? 0, direction);
    if (next > 0) form.set('amount', format.number(next));
  }

  return (
    <>
      <StrengthField form={form} />
      {strength ? (
        <Section title={t('dose.amount')}>
          <Card>
            <Stepper
              label={t('dose.amountIn', { unit: t(`dose.unit.${strength.form}`, { count: 2 }) })}
              unit={t(`dose.unit.${strength.form}`, { count: amount ?? 2 })}
              downLabel={t('dose.less')}
              upLabel={t('dose.more')}
              value={form.values.amount}
              onChangeText={(text) => form.set('amount', text)}
              onStep={step}
            >
              <FieldError message={form.errorOf('amount')} />
              {/* The block itself can be hidden by the keyboard. */}
              <Text
                variant={isOver ? 'smallStrong' : 'small'}
                tone={isOver ? blockTone(check) : 'second'}
                centred
              >
                {amount
                  ? dotted(
                      mgText(words, mg),
                      mgPerKgText(words, mg, child.weightKg, isOver ? 2 : 1),
                      isOver && t('dose.overLimit'),
                    )
                  : t('form.typeOrStep')}
              </Text>
            </Stepper>
            <DoseGuidance form={form} />
            <CapBars form={form} />
          </Card>
        </Section>
      ) : (
        <DoseGuidance form={form} />
      )}
    </>
  );
}
