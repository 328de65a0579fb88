import { useState } from 'react';

import { addChild, editChild, recordWeight } from '../../../data/services/children';
import { keepChildLocal, shareChild } from '../../../data/services/sharing';
import { birthDateProblem } from '../../../domain/children/age';
import { looksLikeSameChild, type Identity } from '../../../domain/children/merges';
import type { ChildProfile } from '../../../domain/children/profile';
import { parseWeight, type WeightUnit } from '../../../domain/children/weight';
import { tidyName } from '../../../domain/input/text';
import { MAX_LENGTH } from '../../../domain/records';
import { weightNumber } from '../../../i18n/childPhrases';
import { useCaregiver, useHost, useSetting } from '../../hooks/appContext';
import { useProfiles } from '../../hooks/queries';
import { lengthProblem, useFormScreen } from '../../hooks/useFormScreen';
import { ask } from '../../primitives/Dialog';
import { confirmWeight, weightProblem, type TypedWeight } from './WeightField';

export const SHARING_CHOICES = ['add', 'keep'] as const;

interface ChildValues {
  name: string;
  birthDate: string;
  weight: TypedWeight;
  sharing: (typeof SHARING_CHOICES)[number] | null;
}

/** Add Child, or Edit Child when given one. */
export function useChildForm(edited?: ChildProfile) {
  // As it was on opening, so that an untouched field can't undo what another phone has changed since.
  const [child] = useState(edited);
  const { words, device } = useHost();
  const { t } = words;
  const { family, uid } = useCaregiver();
  const profiles = useProfiles();
  const asksSharing = !child && family !== null;
  const storedWeight = (unit: WeightUnit) => ({
    unit,
    text: child?.weightKg ? weightNumber(words, child.weightKg, unit) : '',
  });

  const form = useFormScreen<ChildValues>(
    {
      name: child?.name ?? '',
      birthDate: child?.birthDate ?? '',
      weight: storedWeight(useSetting('weightUnit')),
      // A sitter may be adding her own child, so only the family's owner gets a default.
      sharing: family?.ownerId === uid ? 'add' : null,
    },
    ({ name, birthDate, weight, sharing }) => {
      const dateProblem = birthDateProblem(birthDate, device.now());
      return {
        name: name.trim() ? lengthProblem(words, tidyName(name), MAX_LENGTH.name) : t('child.nameMissing'),
        birthDate: dateProblem && t(`child.birthDateProblem.${dateProblem}`),
        weight: weight.text.trim()
          ? weightProblem(words, weight)
          : !!child?.weightKg && t('weight.removeOnProfile'),
        sharing: asksSharing && !sharing && t('family.sharingMissing'),
      };
    },
  );
  const { weight, sharing } = form.values;
  const isWeightAsStored = weight.text.trim() === storedWeight(weight.unit).text;

  /** Resolves to the profile to save into, null for a new one, or undefined to go back. */
  async function chooseProfile(identity: Identity) {
    const existing = profiles.find((other) => looksLikeSameChild(other, identity));
    if (child || !existing) return child ?? null;
    return ask<ChildProfile | null>(
      { title: t('child.existsTitle', identity), body: t('child.existsBody'), icon: 'people' },
      [
        { label: t('child.useExisting'), kind: 'primary', answer: existing },
        { label: t('child.addAnyway'), answer: null },
        { label: t('actions.cancel'), kind: 'link' },
      ],
    );
  }

  /** Resolves to a new weighing, null for none, or undefined to go back. */
  async function chooseWeight(birthDate: string) {
    const typedKg = parseWeight(weight.text, weight.unit).value;
    if (!typedKg || (isWeightAsStored && birthDate === child?.birthDate)) return null;
    const meant = await confirmWeight(words, typedKg, weight.unit, birthDate, device.now());
    return isWeightAsStored && meant?.kg === typedKg ? null : meant;
  }

  async function save(values: ChildValues) {
    const identity = { name: tidyName(values.name), birthDate: values.birthDate };
    const weighing = await chooseWeight(identity.birthDate);
    if (weighing === undefined) return;
    const profile = await chooseProfile(identity);
    if (profile === undefined) return;
    const weightKg = weighing?.kg ?? null;
    await form.write(async (tx) => {
      await tx.changeSettings({ weightUnit: weighing?.unit ?? weight.unit });
      if (!profile) {
        const id = await addChild(tx, { ...identity, weightKg });
        if (asksSharing) await (sharing === 'add' ? shareChild : keepChildLocal)(tx, id);
        return;
      }
      if (!child) await tx.changeSettings({ selectedChildId: profile.id });
      else if (identity.name !== child.name || identity.birthDate !== child.birthDate)
        await editChild(tx, child.id, identity);
      if (weightKg !== null) await recordWeight(tx, profile.id, weightKg);
    });
    form.close();
  }

  return {
    ...form,
    asksSharing,
    save: () => form.submit(save),
    /** Switching the unit converts a stored weight, and leaves a typed number as it was typed. */
    setWeight: (next: TypedWeight) =>
      form.set('weight', next.unit !== weight.unit && isWeightAsStored ? storedWeight(next.unit) : next),
  };
}

export type ChildForm = ReturnType<typeof useChildForm>;
