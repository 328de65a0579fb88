import { useState } from 'react';

import { MEDICINES } from '../../../domain/records';
import { weightText } from '../../../i18n/childPhrases';
import { medicineName, medicineWord } from '../../../i18n/dosePhrases';
import { dotted } from '../../../i18n/words';
import { BlindSpotHint } from '../../components/BlindSpotHint';
import { forRouteChild } from '../../components/childScreens';
import { DeleteEntryButton } from '../../components/DeleteEntryButton';
import { StackScreen } from '../../components/Screen';
import { TimeField } from '../../components/TimeField';
import { WeightPrompt } from '../../components/WeightPrompt';
import { useWords } from '../../hooks/appContext';
import type { RootStackParams } from '../../navigation/routes';
import { Button } from '../../primitives/Button';
import { Chips } from '../../primitives/Chips';
import { Row } from '../../primitives/Layout';
import { Hint } from '../../primitives/Notice';
import { TextField } from '../../primitives/TextField';
import { PINNED_TEXT_GROWTH } from '../../theme/tokens';
import { AboutMedicineSheet } from './AboutMedicineSheet';
import { DoseBlock, OverrideReason } from './DoseBlock';
import { DoseMeasure } from './DoseMeasure';
import { MoveDoseButtons } from './MoveDoseButtons';
import { SaveDoseButton } from './SaveDoseButton';
import { useDoseForm } from './useDoseForm';

export const LogMedicineScreen = forRouteChild<RootStackParams['LogMedicine']>(function LogMedicine({
  overview,
  params,
}) {
  const words = useWords();
  const { t } = words;
  const form = useDoseForm(overview, params);
  const { child, edited, moved, check, values } = form;
  const [showNote, setShowNote] = useState(values.note !== '');
  const [showAbout, setShowAbout] = useState(false);
  // A block that typing causes stands under the amount, where it can't push the stepper from under a thumb.
  const isAboutAmount =
    check.breaches.every((breach) => 'capMg' in breach) && form.status.wait?.heldBy !== 'dayMg';
  const asksForReason = check.level !== 'clear' && (form.isBlocked || !!edited?.overrideReason);

  const footer = (
    <>
      <Hint icon="people" maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
        {t('dose.checkWithOthers')}
      </Hint>
      <SaveDoseButton form={form} />
    </>
  );
  return (
    <StackScreen
      title={t(edited ? 'dose.edit' : moved ? 'dose.move' : 'dose.log')}
      child={child}
      subtitle={dotted(child.name, child.weightKg !== null && weightText(words, child.weightKg))}
      footer={footer}
    >
      <Chips
        label={t('dose.medicine')}
        options={MEDICINES}
        selected={values.medicine}
        nameOf={(medicine) => medicineName(words, medicine)}
        onSelect={form.chooseMedicine}
      />
      {moved && <Hint icon="info">{t('dose.moveHint', { name: child.name })}</Hint>}
      <BlindSpotHint child={child} />
      {!isAboutAmount && <DoseBlock form={form} />}
      <DoseMeasure
        key={values.medicine}
        form={form}
        startFolded={!isAboutAmount && !edited && form.amount !== null}
      />
      {isAboutAmount && <DoseBlock form={form} />}
      {(asksForReason || !!form.errorOf('reason')) && <OverrideReason form={form} />}
      <TimeField
        value={values.time}
        storedAt={edited?.givenAt}
        error={form.errorOf('time')}
        onChange={(time) => form.set('time', time)}
      />

      <WeightPrompt child={child} />
      {showNote && (
        <TextField
          label={t('form.note')}
          multiline
          autoFocus={values.note === ''}
          value={values.note}
          error={form.errorOf('note')}
          onChangeText={(note) => form.set('note', note)}
        />
      )}
      <Row spread>
        {!showNote && (
          <Button kind="link" icon="note" label={t('form.addNote')} onPress={() => setShowNote(true)} />
        )}
        <Button
          kind="link"
          icon="info"
          label={t('about.title', { medicine: medicineWord(words, values.medicine) })}
          onPress={() => setShowAbout(true)}
        />
      </Row>
      {edited && <MoveDoseButtons dose={edited} />}
      {edited && <DeleteEntryButton entry={edited} child={child} onDeleted={form.close} />}
      {showAbout && <AboutMedicineSheet medicine={values.medicine} onClose={() => setShowAbout(false)} />}
    </StackScreen>
  );
});
