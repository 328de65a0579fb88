import { undoMerge } from '../../../data/services/children';
import { looksLikeSameChild } from '../../../domain/children/merges';
import { canChange } from '../../../domain/family/family';
import { isClockWrong } from '../../../domain/family/syncStatus';
import { MINUTE } from '../../../domain/time';
import { clockErrorText } from '../../../i18n/syncPhrases';
import { clockTime } from '../../../i18n/timePhrases';
import type { ChildScreenProps } from '../../components/childScreens';
import { ReminderProblem } from '../../components/ReminderProblem';
import { useCaregiver, useWords } from '../../hooks/appContext';
import { useProfiles, useSyncStatus } from '../../hooks/queries';
import { useMerging } from '../../hooks/useMerging';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { Notice } from '../../primitives/Notice';
import { SharingQuestions, useUndecidedChildren } from '../family/SharingQuestions';

/** Phones' clocks differ by a minute or two, which is no cause for a banner. */
const NOTICEABLY_AHEAD = 5 * MINUTE;

/** Whatever could make the countdowns below wrong. */
export function RecordBanners({ overview: { child, doses } }: ChildScreenProps) {
  const words = useWords();
  const { t } = words;
  const status = useSyncStatus();
  const now = useNow();
  const { canMergeWith, merge } = useMerging(child);
  const me = useCaregiver();
  const { change } = useTask();
  const undecided = useUndecidedChildren();
  const twin = useProfiles().find((other) => other !== child && looksLikeSameChild(other, child));
  const futureDose = doses.find(({ givenAt }) => givenAt > now + NOTICEABLY_AHEAD);

  return (
    <>
      <SharingQuestions />
      {child.mergedInto !== null && !child.ids.includes(child.mergedInto) && (
        <Notice
          tone="warning"
          title={t('merge.brokenTitle')}
          body={t('merge.brokenBody', { name: child.name })}
          action={
            canChange(child, child, me)
              ? { label: t('actions.ok'), onPress: () => void change((tx) => undoMerge(tx, child.id)) }
              : null
          }
        />
      )}
      {twin && undecided.length === 0 && (
        <Notice
          tone="warning"
          title={t('merge.title', { name: child.name })}
          body={canMergeWith(twin) ? t('merge.body') : `${t('merge.body')} ${t('merge.askOwner')}`}
          action={canMergeWith(twin) ? { label: t('merge.action'), onPress: () => void merge(twin) } : null}
        />
      )}
      {status && isClockWrong(status) && (
        <Notice
          tone="warning"
          icon="clock"
          title={clockErrorText(words, status)}
          body={t('sync.clockBody')}
        />
      )}
      {futureDose && (
        <Notice
          tone="warning"
          icon="clock"
          title={t('futureDose.title')}
          body={t('futureDose.body', { time: clockTime(words, futureDose.givenAt, now) })}
        />
      )}
      <ReminderProblem />
    </>
  );
}
