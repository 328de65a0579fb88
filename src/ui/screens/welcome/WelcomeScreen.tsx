import { Image, StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { useWords } from '../../hooks/appContext';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { Stack } from '../../primitives/Layout';
import { ScrollArea } from '../../primitives/ScrollArea';
import { Text } from '../../primitives/Text';
import { SPACE } from '../../theme/tokens';
import { DisclaimerPoints } from './DisclaimerPoints';

export function WelcomeScreen() {
  const { t } = useWords();
  const { change } = useTask();
  const accept = () => void change((tx) => tx.changeSettings({ disclaimerAcceptedAt: tx.now }));
  return (
    <Screen footer={<Button label={t('disclaimer.accept')} onPress={accept} />}>
      <ScrollArea>
        <Stack gap="xs" style={styles.brand}>
          <Image source={require('../../../../assets/logo.png')} aria-hidden style={styles.logo} />
          <Text variant="title" role="heading">
            {t('app.name')}
          </Text>
          <Text tone="second" centred>
            {t('disclaimer.tagline')}
          </Text>
        </Stack>
        <DisclaimerPoints />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: SPACE.xl },
  logo: { width: 104, height: 104, marginBottom: SPACE.s },
});
