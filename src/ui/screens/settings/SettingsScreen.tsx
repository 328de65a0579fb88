import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { THEME_CHOICES } from '../../../data/store/settings';
import { TEMPERATURE_UNITS } from '../../../domain/records';
import { ageAndWeight } from '../../../i18n/childPhrases';
import { badgeText } from '../../../i18n/syncPhrases';
import { ChildAvatar } from '../../components/ChildAvatar';
import { ReminderProblem } from '../../components/ReminderProblem';
import { Screen, StackScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useHost, useServices, useSetting, useWords } from '../../hooks/appContext';
import { useProfiles, useSelectedOverview, useSyncStatus } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { Chips } from '../../primitives/Chips';
import { Section } from '../../primitives/Layout';
import { ListRow } from '../../primitives/ListRow';
import { Hint } from '../../primitives/Notice';
import { ScrollArea } from '../../primitives/ScrollArea';
import { SwitchRow } from '../../primitives/SwitchRow';

function Children() {
  const words = useWords();
  const navigation = useNavigation();
  const weightUnit = useSetting('weightUnit');
  const now = useNow();
  return (
    <Section title={words.t('settings.children')}>
      {useProfiles().map((child) => (
        <ListRow
          key={child.id}
          leading={<ChildAvatar child={child} />}
          title={child.name}
          detail={ageAndWeight(words, child, weightUnit, now)}
          onPress={() => navigation.navigate('Profile', { childId: child.id })}
        />
      ))}
      <ListRow icon="add" title={words.t('child.add')} onPress={() => navigation.navigate('AddChild')} />
    </Section>
  );
}

function Reminders() {
  const { words, assistant } = useHost();
  const { t } = words;
  const { reminders } = useServices();
  const { problem } = useStore(reminders.health);
  const { run } = useTask();
  const isOn = useSetting('remindersEnabled') && !problem;
  return (
    <>
      <SwitchRow
        icon="bell"
        title={t('reminders.setting')}
        detail={t('reminders.settingDetail')}
        value={isOn}
        onChange={(on) => void run(() => reminders.setEnabled(on))}
      />
      {isOn && assistant === 'androidShortcuts' && <Hint icon="clock">{t('reminders.androidDelay')}</Hint>}
      <ReminderProblem />
    </>
  );
}

function Preferences() {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { changeSettings } = useTask();
  const status = useSyncStatus();
  const child = useSelectedOverview()?.child;
  return (
    <>
      <Section title={t('settings.sharing')}>
        <ListRow
          icon="people"
          title={t('sync.title')}
          detail={status && badgeText(words, status)}
          onPress={() => navigation.navigate('Family')}
        />
        {child && (
          <ListRow
            icon="report"
            title={t('report.title')}
            detail={t('report.detail')}
            onPress={() => navigation.navigate('Report', { childId: child.id })}
          />
        )}
        <ListRow
          icon="restore"
          title={t('data.title')}
          detail={t('data.detail')}
          onPress={() => navigation.navigate('Data')}
        />
      </Section>
      <Section title={t('settings.alerts')}>
        <Reminders />
        <ListRow
          icon="mic"
          title={t('voice.title')}
          detail={t('voice.detail')}
          onPress={() => navigation.navigate('Voice')}
        />
      </Section>
      <Section title={t('reading.unit')}>
        <Chips
          label={t('reading.unit')}
          options={TEMPERATURE_UNITS}
          selected={useSetting('unit')}
          nameOf={(unit) => t(`units.${unit}`)}
          onSelect={(unit) => void changeSettings({ unit })}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <Chips
          label={t('settings.theme')}
          options={THEME_CHOICES}
          selected={useSetting('theme')}
          nameOf={(theme) => t(`settings.themes.${theme}`)}
          onSelect={(theme) => void changeSettings({ theme })}
        />
      </Section>
      <Section title={t('settings.safety')}>
        <ListRow
          icon="sources"
          title={t('limits.title')}
          detail={t('limits.detail')}
          onPress={() => navigation.navigate('Limits')}
        />
        <ListRow
          icon="info"
          title={t('disclaimer.title')}
          detail={t('settings.disclaimerDetail')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
      </Section>
    </>
  );
}

export function SettingsScreen() {
  return (
    <Screen aboveTabs header={<TabHeader title={useWords().t('tabs.Settings')} />}>
      <ScrollArea>
        <Children />
        <Preferences />
      </ScrollArea>
    </Screen>
  );
}

/** The settings while there is no child, and so no tab bar. */
export function PreferencesScreen() {
  return (
    <StackScreen title={useWords().t('tabs.Settings')}>
      <Preferences />
    </StackScreen>
  );
}
