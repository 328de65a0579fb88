import type { ReactNode } from 'react';

import { exportFile } from '../../../data/backup/backup';
import { StackScreen } from '../../components/Screen';
import { useServices, useSetting, useWords } from '../../hooks/appContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Section } from '../../primitives/Layout';
import { Text } from '../../primitives/Text';
import { SPACE } from '../../theme/tokens';
import { useSendBeforeParting } from '../family/useSendBeforeParting';
import { RestoreButton } from './RestoreButton';

function ExportButton() {
  const { store, device } = useServices();
  const { run, busy } = useTask();
  const share = async () => device.files.share(await exportFile(store));
  return (
    <Button
      icon="export"
      label={useWords().t('data.export')}
      busy={busy}
      onPress={() => void run(share, 'file')}
    />
  );
}

function EraseButton() {
  const { t } = useWords();
  const { family, sync } = useServices();
  const wasSyncing = useSetting('syncEnabled');
  const isInFamily = useSetting('family') !== null;
  const { run, busy } = useTask();
  const { confirm } = useDialogs();
  const sendBeforeParting = useSendBeforeParting();

  const leaveOrInsist = () =>
    family.leave().then(
      () => true,
      () =>
        confirm(
          { title: t('data.stillListedTitle'), body: t('data.stillListedBody'), tone: 'error' },
          t('data.eraseAnyway'),
        ),
    );

  async function erase() {
    const body = isInFamily ? `${t('data.eraseWarning')} ${t('data.eraseInFamily')}` : t('data.eraseWarning');
    if (
      !(await confirm(
        { title: t('data.eraseQuestion'), body, icon: 'trash', tone: 'error' },
        t('data.eraseConfirm'),
      ))
    )
      return;
    const hasParted = !isInFamily || ((await sendBeforeParting()) && (await leaveOrInsist()));
    if (hasParted) return family.erasePhone();
    // Trying to part has switched sync on.
    if (!wasSyncing) await sync.setEnabled(false);
  }

  return (
    <Button kind="danger" icon="trash" label={t('data.erase')} busy={busy} onPress={() => void run(erase)} />
  );
}

function Topic({ name, children }: { name: 'export' | 'restore' | 'erase'; children: ReactNode }) {
  const { t } = useWords();
  return (
    <Section title={t(`data.${name}Title`)}>
      <Card style={{ gap: SPACE.m }}>
        <Text tone="second">{t(`data.${name}Body`)}</Text>
        {children}
      </Card>
    </Section>
  );
}

export function DataScreen() {
  return (
    <StackScreen title={useWords().t('data.title')}>
      <Topic name="export">
        <ExportButton />
      </Topic>
      <Topic name="restore">
        <RestoreButton />
      </Topic>
      <Topic name="erase">
        <EraseButton />
      </Topic>
    </StackScreen>
  );
}
