import { Fragment, useState } from 'react';

import { liftAvoidMark, markToAvoid } from '../../../data/services/children';
import { MAX_LENGTH, MEDICINES } from '../../../domain/records';
import { medicineWord } from '../../../i18n/dosePhrases';
import { forRouteChild } from '../../components/childScreens';
import { StackScreen } from '../../components/Screen';
import { useWords } from '../../hooks/appContext';
import { lengthProblem, useFormScreen } from '../../hooks/useFormScreen';
import { Button } from '../../primitives/Button';
import { SwitchRow } from '../../primitives/SwitchRow';
import { Text } from '../../primitives/Text';
import { TextField } from '../../primitives/TextField';
import { usePalette } from '../../theme/theme';

export const AvoidScreen = forRouteChild(function Avoid({ overview: { child } }) {
  const words = useWords();
  const { t } = words;
  const palette = usePalette();
  const { id, name, avoid } = child;
  // Each medicine's reason, or null where it may be given.
  const [opened] = useState({ paracetamol: avoid.paracetamol ?? null, ibuprofen: avoid.ibuprofen ?? null });
  const reasonProblem = (reason: string | null) =>
    reason !== null &&
    (reason.trim() ? lengthProblem(words, reason, MAX_LENGTH.reason) : t('avoid.reasonMissing'));
  const form = useFormScreen(opened, ({ paracetamol, ibuprofen }) => ({
    paracetamol: reasonProblem(paracetamol),
    ibuprofen: reasonProblem(ibuprofen),
  }));

  async function save() {
    // Only what was changed here, or a mark that arrived from another phone meanwhile would be lifted.
    const changed = MEDICINES.filter((medicine) => form.values[medicine] !== opened[medicine]);
    await form.write(async (tx) => {
      for (const medicine of changed) {
        const reason = form.values[medicine];
        await (reason === null
          ? liftAvoidMark(tx, id, medicine)
          : markToAvoid(tx, id, medicine, reason.trim()));
      }
    });
    form.close();
  }

  return (
    <StackScreen
      title={t('avoid.title')}
      child={child}
      footer={<Button label={t('avoid.save', { name })} onPress={() => form.submit(save)} />}
    >
      <Text tone="second">{t('avoid.intro', { name })}</Text>
      {MEDICINES.map((medicine) => {
        const reason = form.values[medicine];
        const named = { medicine: medicineWord(words, medicine) };
        return (
          <Fragment key={medicine}>
            <SwitchRow
              icon={reason === null ? 'pill' : 'avoid'}
              colour={reason === null ? palette.medicine[medicine] : palette.error}
              title={t('avoid.avoid', named)}
              value={reason !== null}
              onChange={(on) => form.set(medicine, on ? (opened[medicine] ?? '') : null)}
            />
            {reason !== null && (
              <TextField
                label={t('avoid.reason', named)}
                hint={t('avoid.reasonHint')}
                value={reason}
                error={form.errorOf(medicine)}
                onChangeText={(text) => form.set(medicine, text)}
              />
            )}
          </Fragment>
        );
      })}
    </StackScreen>
  );
});
