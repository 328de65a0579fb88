import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { useServices, useWords } from '../../hooks/appContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useTask } from '../../hooks/useTask';
import { IconTile } from '../../primitives/IconTile';
import { Stack } from '../../primitives/Layout';
import { ListRow } from '../../primitives/ListRow';
import { Hint } from '../../primitives/Notice';
import { ScrollArea } from '../../primitives/ScrollArea';
import { Text } from '../../primitives/Text';
import { SPACE } from '../../theme/tokens';

export function StorageScreen() {
  const { t } = useWords();
  const { device, store, sync } = useServices();
  const navigation = useNavigation();
  const { run } = useTask();
  const { tell } = useDialogs();

  async function keepOffline() {
    await sync.setEnabled(false);
    await store.changeSettings({ storageChosen: true });
  }

  async function turnOnSync() {
    if (!device.openFamilyServer)
      return tell({ title: t('sync.title'), body: t('sync.notSetUp'), icon: 'cloudOff' });
    await sync.setEnabled(true);
    navigation.navigate('FamilySetup');
  }

  return (
    <Screen>
      <ScrollArea>
        <Stack gap="s" style={styles.question}>
          <IconTile icon="lock" size={64} />
          <Text variant="title" role="heading" centred>
            {t('storage.title')}
          </Text>
          <Text tone="second" centred>
            {t('storage.body')}
          </Text>
        </Stack>
        <ListRow
          icon="phone"
          title={t('storage.offline')}
          label={t('storage.offline')}
          detail={t('storage.offlineDetail')}
          onPress={() => void run(keepOffline)}
        />
        <ListRow
          icon="cloud"
          title={t('storage.sync')}
          label={t('storage.sync')}
          detail={t('storage.syncDetail')}
          onPress={() => void run(turnOnSync)}
        />
        <Hint icon="info">{t('sync.privacy')}</Hint>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', paddingTop: '22%', paddingBottom: SPACE.xxl },
});
