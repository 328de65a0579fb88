import { deleteEntry } from '../../data/services/entries';
import { isDose, type LogEntry } from '../../domain/records';
import { useWords } from '../hooks/appContext';
import { useTask } from '../hooks/useTask';
import { Button } from '../primitives/Button';

export function DeleteEntryButton({ entry, onDeleted }: { entry: LogEntry; onDeleted(): void }) {
  const { t } = useWords();
  const { run, write, offerUndo } = useTask();
  async function remove() {
    const change = await write((tx) => deleteEntry(tx, isDose(entry) ? 'doses' : 'readings', entry.id));
    onDeleted();
    offerUndo(t('form.deleted'), change);
  }
  return <Button kind="danger" icon="trash" label={t('form.deleteEntry')} onPress={() => void run(remove)} />;
}
