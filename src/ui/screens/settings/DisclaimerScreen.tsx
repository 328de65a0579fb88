import { StackScreen } from '../../components/Screen';
import { useWords } from '../../hooks/appContext';
import { DisclaimerPoints } from '../welcome/DisclaimerPoints';

export function DisclaimerScreen() {
  return (
    <StackScreen title={useWords().t('disclaimer.title')}>
      <DisclaimerPoints />
    </StackScreen>
  );
}
