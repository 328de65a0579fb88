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

/** The children to ask about. None before the first pull, since the family's own may still be on their way. */
export function useUndecidedChildren(): ChildProfile[] {
  const me = useCaregiver();
  const kept = useSetting('keptLocalIds');
  const hasPulled = useSetting('lastSyncedAt') !== null;
  return useProfiles().filter((child) => hasPulled && !isShared(child, me) && !kept.includes(child.id));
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
  return child && <SharingQuestion key={child.id} child={child} />;
}
