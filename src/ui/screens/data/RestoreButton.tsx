import { useNavigation } from '@react-navigation/native';
import { create } from 'zustand';

import { openBackup, type OpenedBackup } from '../../../data/backup/backup';
import { LARGEST_BACKUP_MB } from '../../../domain/backup/readBackup';
import { useServices, useWords } from '../../hooks/appContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';

/** Carries the file to the Restore screen. It is far too large for a route's parameters. */
export const useOpenedBackup = create<{ opened: OpenedBackup | null }>(() => ({ opened: null }));

export function RestoreButton() {
  const { t } = useWords();
  const { store, device } = useServices();
  const navigation = useNavigation();
  const { run, busy } = useTask();
  const { tell } = useDialogs();

  async function chooseFile() {
    const file = await device.files.pick();
    if (!file) return;
    const opened = await openBackup(store, file);
    if ('cause' in opened) {
      const cause = t(`restore.problem.${opened.cause}`, { field: '', ...opened, most: LARGEST_BACKUP_MB });
      void tell({
        title: t('restore.problemTitle'),
        body: `${cause} ${t('restore.nothingChanged')}`,
        tone: 'error',
      });
    } else {
      useOpenedBackup.setState({ opened });
      navigation.navigate('Restore');
    }
  }

  return (
    <Button
      grow
      kind="secondary"
      icon="restore"
      label={t('restore.open')}
      busy={busy}
      onPress={() => void run(chooseFile, 'file')}
    />
  );
}
