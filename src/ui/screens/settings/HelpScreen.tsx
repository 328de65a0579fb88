import { ADVICE_KINDS } from '../../../domain/temperature/advice';
import { adviceText } from '../../../i18n/temperaturePhrases';
import { StackScreen } from '../../components/Screen';
import { useSetting, useWords } from '../../hooks/appContext';
import { Bullets } from '../../primitives/Bullets';
import { Card } from '../../primitives/Card';
import { Section } from '../../primitives/Layout';
import { Notice } from '../../primitives/Notice';
import { Text } from '../../primitives/Text';

export function HelpScreen() {
  const words = useWords();
  const { t } = words;
  const unit = useSetting('unit');
  return (
    <StackScreen title={t('help.title')}>
      <Notice tone="error" icon="urgent" title={t('help.emergencyTitle')} body={t('help.emergencyBody')}>
        <Bullets tone="error" items={Object.values(t('help.signs', { returnObjects: true }))} />
      </Notice>
      <Section title={t('help.doctor')}>
        <Card>
          <Bullets
            tone="warning"
            items={[t('help.dehydration'), ...ADVICE_KINDS.map((kind) => adviceText(words, kind, unit).body)]}
          />
        </Card>
      </Section>
      <Text variant="strong" centred>
        {t('help.trust')}
      </Text>
    </StackScreen>
  );
}
