import { useStore } from 'zustand';

import { useServices, useWords } from '../hooks/appContext';
import { useTask } from '../hooks/useTask';
import { Button } from '../primitives/Button';
import { Row } from '../primitives/Layout';
import { Notice } from '../primitives/Notice';

/** Shows while reminders are wanted and will not come. */
export function ReminderProblem() {
  const { t } = useWords();
  const { reminders, device } = useServices();
  const { problem } = useStore(reminders.health);
  const { run } = useTask();
  if (!problem) return null;
  return (
    <Notice tone="warning" icon="bell" title={t('reminders.off')} body={t(`reminders.problem.${problem}`)}>
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label={t('reminders.openSettings')}
          onPress={() => void run(() => device.notifications.openSettings())}
        />
        <Button
          grow
          kind="secondary"
          label={t('reminders.leaveOff')}
          onPress={() => void run(() => reminders.setEnabled(false))}
        />
      </Row>
    </Notice>
  );
}
