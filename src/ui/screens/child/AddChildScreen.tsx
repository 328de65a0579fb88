import { StackScreen } from '../../components/Screen';
import { useWords } from '../../hooks/appContext';
import { Button } from '../../primitives/Button';
import { ChildFields } from './ChildFields';
import { useChildForm } from './useChildForm';

export function AddChildScreen() {
  const { t } = useWords();
  const form = useChildForm();
  return (
    <StackScreen title={t('child.add')} footer={<Button label={t('child.save')} onPress={form.save} />}>
      <ChildFields form={form} />
    </StackScreen>
  );
}
