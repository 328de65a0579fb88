import { StackScreen } from '../../components/Screen';
import { useWords } from '../../hooks/appContext';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { FamilyChoices } from '../family/FamilyChoices';
import { SyncProblem } from '../family/SyncProblem';

export function FamilySetupScreen() {
  const { t } = useWords();
  const { changeSettings } = useTask();
  const later = (
    <Button
      kind="secondary"
      label={t('family.later')}
      onPress={() => void changeSettings({ storageChosen: true })}
    />
  );
  return (
    <StackScreen title={t('family.setupTitle')} footer={later}>
      <FamilyChoices />
      <SyncProblem />
    </StackScreen>
  );
}
