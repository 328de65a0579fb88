import { deleteEntry } from '../../data/services/entries';
import { leavesWindowAt } from '../../domain/dosing/situation';
import { isShared } from '../../domain/family/family';
import { isDose, type Child, type LogEntry } from '../../domain/records';
import { doseTitle } from '../../i18n/dosePhrases';
import { temperatureText } from '../../i18n/temperaturePhrases';
import { useCaregiver, useHost, useSetting } from '../hooks/appContext';
import { useDialogs } from '../hooks/useDialogs';
import { useTask } from '../hooks/useTask';
import { Button } from '../primitives/Button';

interface DeleteEntryButtonProps {
  entry: LogEntry;
  child: Child;
  onDeleted(): void;
}

export function DeleteEntryButton({ entry, child, onDeleted }: DeleteEntryButtonProps) {
  const { words, device } = useHost();
  const { t } = words;
  const me = useCaregiver();
  const unit = useSetting('unit');
  const { run, write, offerUndo } = useTask();
  const { confirm } = useDialogs();

  async function remove() {
    // Two caregivers who both logged one dose may each delete their own entry.
    const holdsOthersBack = isDose(entry) && isShared(child, me) && leavesWindowAt(entry) > device.now();
    const question = {
      title: t('dose.deleteTitle'),
      body: t('dose.deleteBody'),
      tone: 'error',
      icon: 'trash',
    } as const;
    if (holdsOthersBack && !(await confirm(question, t('actions.delete')))) return;

    const change = await write((tx) => deleteEntry(tx, isDose(entry) ? 'doses' : 'readings', entry.id));
    onDeleted();
    offerUndo([change], {
      entry: isDose(entry) ? doseTitle(words, entry) : temperatureText(words, entry, unit),
      name: child.name,
    });
  }
  return <Button kind="danger" icon="trash" label={t('form.deleteEntry')} onPress={() => void run(remove)} />;
}
