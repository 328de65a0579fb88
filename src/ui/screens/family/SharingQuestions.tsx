import { keepChildLocal, shareChild } from '../../../data/services/sharing';
import { looksLikeSameChild } from '../../../domain/children/merges';
import type { ChildProfile } from '../../../domain/children/profile';
import { isShared } from '../../../domain/family/family';
import { ageText } from '../../../i18n/childPhrases';
import { useCaregiver, useSetting, useWords } from '../../hooks/appContext';
import { useProfiles } from '../../hooks/queries';
import { useMerging } from '../../hooks/useMerging';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { Notice } from '../../primitives/Notice';

function useIsAlsoInFamily() {
  const ids = useSetting('alsoInFamily');
  return (child: ChildProfile) => child.ids.some((id) => ids.includes(id));
}

/** The children to ask about. None before the first pull, since the family's own may still be on their way. */
export function useUndecidedChildren(): ChildProfile[] {
  const me = useCaregiver();
  const kept = useSetting('keptLocalIds');
  const hasPulled = useSetting('lastSyncedAt') !== null;
  const isAlsoInFamily = useIsAlsoInFamily();
  return useProfiles().filter(
    (child) => hasPulled && !isShared(child, me) && (isAlsoInFamily(child) || !kept.includes(child.id)),
  );
}

/** It can't be dismissed: the others' doses arrive, so the child would look shared. */
function OneWayWarning({ child: { id, name } }: { child: ChildProfile }) {
  const { t } = useWords();
  const { change } = useTask();
  return (
    <Notice
      tone="warning"
      icon="people"
      title={t('family.oneWayTitle', { name })}
      body={t('family.oneWayBody', { name })}
      action={{ label: t('family.oneWayShare'), onPress: () => void change((tx) => shareChild(tx, id)) }}
    />
  );
}

function SharingQuestion({ child }: { child: ChildProfile }) {
  const words = useWords();
  const { t } = words;
  const me = useCaregiver();
  const now = useNow();
  const { change } = useTask();
  const shared = useProfiles().filter((profile) => isShared(profile, me));
  const { merge } = useMerging(child);
  const { id, name } = child;
  return (
    <Notice
      tone="warning"
      icon="people"
      title={t('family.questionTitle', { name })}
      body={t('family.questionBody', { name })}
    >
      {shared.map((other) => (
        <Button
          key={other.id}
          kind={looksLikeSameChild(other, child) ? 'primary' : 'secondary'}
          label={t('merge.sameAs', { name: other.name })}
          detail={t('family.inFamily', { age: ageText(words, other.birthDate, now) })}
          onPress={() => void merge(other)}
        />
      ))}
      <Button
        kind="secondary"
        label={t('family.add')}
        onPress={() => void change((tx) => shareChild(tx, id))}
      />
      <Button
        kind="secondary"
        label={t('family.keep')}
        onPress={() => void change((tx) => keepChildLocal(tx, id))}
      />
    </Notice>
  );
}

/** One child at a time. */
export function SharingQuestions() {
  const [child] = useUndecidedChildren();
  const isAlsoInFamily = useIsAlsoInFamily();
  if (!child) return null;
  return isAlsoInFamily(child) ? (
    <OneWayWarning child={child} />
  ) : (
    <SharingQuestion key={child.id} child={child} />
  );
}
