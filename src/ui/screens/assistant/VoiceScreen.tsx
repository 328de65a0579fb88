import { medicineWord } from '../../../i18n/dosePhrases';
import { StackScreen } from '../../components/Screen';
import { useHost, useSetting } from '../../hooks/appContext';
import { useTask } from '../../hooks/useTask';
import { Section } from '../../primitives/Layout';
import { ListRow } from '../../primitives/ListRow';
import { Hint } from '../../primitives/Notice';
import { SwitchRow } from '../../primitives/SwitchRow';

export function VoiceScreen() {
  const { words, assistant } = useHost();
  const { t } = words;
  const { changeSettings } = useTask();
  return (
    <StackScreen title={t('voice.title')}>
      <SwitchRow
        icon="mic"
        title={t('voice.switch')}
        detail={t(`voice.${assistant}.warning`)}
        value={useSetting('voiceEnabled')}
        onChange={(voiceEnabled) => void changeSettings({ voiceEnabled })}
      />
      <Section title={t(`voice.${assistant}.how`)}>
        <ListRow
          icon="pill"
          title={t(`voice.${assistant}.logDose`, { medicine: medicineWord(words, 'paracetamol') })}
          detail={t('voice.does.logDose')}
        />
        <ListRow
          icon="thermometer"
          title={t(`voice.${assistant}.logTemperature`)}
          detail={t('voice.does.logTemperature')}
        />
        <ListRow
          icon="wait"
          title={t(`voice.${assistant}.doseStatus`, { medicine: medicineWord(words, 'ibuprofen') })}
          detail={t('voice.does.doseStatus')}
        />
      </Section>
      <Hint icon="person">{t('voice.scope')}</Hint>
      <Hint icon="info">{t(`voice.${assistant}.more`)}</Hint>
    </StackScreen>
  );
}
