import { askAgainAboutChild } from '../../../data/services/sharing';
import { isShared, type Family } from '../../../domain/family/family';
import { badgeText, lastSyncedText } from '../../../i18n/syncPhrases';
import { ChildAvatar } from '../../components/ChildAvatar';
import { StackScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useCaregiver, useServices, useSetting, useWords } from '../../hooks/appContext';
import { useProfiles, useSyncStatus } from '../../hooks/queries';
import { useDialogs } from '../../hooks/useDialogs';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { Section } from '../../primitives/Layout';
import { ListRow } from '../../primitives/ListRow';
import { Hint } from '../../primitives/Notice';
import { SwitchRow } from '../../primitives/SwitchRow';
import { FamilyChoices } from './FamilyChoices';
import { InviteCard } from './InviteCard';
import { Members } from './Members';
import { SharingQuestions } from './SharingQuestions';
import { SyncProblem } from './SyncProblem';
import { useSendBeforeParting } from './useSendBeforeParting';

function SharedChildren() {
  const { t } = useWords();
  const me = useCaregiver();
  const { change } = useTask();
  const profiles = useProfiles();
  if (profiles.length === 0) return null;
  return (
    <Section title={t('family.children')}>
      <SharingQuestions />
      {profiles.map((child) => (
        <ListRow
          key={child.id}
          leading={<ChildAvatar child={child} />}
          title={child.name}
          detail={t(isShared(child, me) ? 'family.shared' : 'family.local')}
          onPress={
            isShared(child, me) ? undefined : () => void change((tx) => askAgainAboutChild(tx, child.id))
          }
        />
      ))}
    </Section>
  );
}

function LeaveButton({ family: { memberIds } }: { family: Family }) {
  const { t } = useWords();
  const { family } = useServices();
  const { run, busy } = useTask();
  const { confirm } = useDialogs();
  const sendBeforeParting = useSendBeforeParting();

  async function leave() {
    const body = t(memberIds.length > 1 ? 'family.leaveBody' : 'family.leaveLastBody');
    const agreed = await confirm(
      { title: t('family.leaveTitle'), body, tone: 'error', icon: 'leave' },
      t('family.leaveConfirm'),
    );
    if (agreed && (await sendBeforeParting())) await family.leave();
  }

  return (
    <Button
      kind="danger"
      icon="leave"
      label={t('family.leave')}
      busy={busy}
      onPress={() => void run(leave)}
    />
  );
}

export function FamilyScreen() {
  const words = useWords();
  const { t } = words;
  const { sync, device } = useServices();
  const enabled = useSetting('syncEnabled');
  const family = useSetting('family');
  const status = useSyncStatus();
  const now = useNow();
  const { run } = useTask();

  if (!device.openFamilyServer) {
    return (
      <StackScreen title={t('sync.title')}>
        <EmptyState icon="cloudOff" title={t('sync.badge.off')} body={t('sync.notSetUp')} />
      </StackScreen>
    );
  }

  const progress =
    status &&
    (status.proven
      ? badgeText(words, status)
      : `${badgeText(words, status)}. ${lastSyncedText(words, status, now)}`);
  const detail = !family ? t('sync.switchDetail') : enabled ? progress : t('sync.cutOff');
  return (
    <StackScreen title={t('sync.title')}>
      <SwitchRow
        icon="cloud"
        title={t('sync.switch')}
        detail={detail}
        value={enabled}
        onChange={(on) => void run(() => sync.setEnabled(on))}
      />
      <SyncProblem />
      {enabled && !family && <FamilyChoices />}
      {enabled && family && status?.pausedBy !== 'removed' && (
        <>
          <SharedChildren />
          <InviteCard family={family} />
          <Members family={family} />
        </>
      )}
      {enabled && family && <LeaveButton family={family} />}
      <Section title={t('sync.goodToKnow')}>
        <Hint icon="lock">{t('sync.privacy')}</Hint>
        <Hint icon="restore">{t('sync.noBackup')}</Hint>
        {family && <Hint icon="phone">{t('sync.lostPhone')}</Hint>}
      </Section>
    </StackScreen>
  );
}
