import { useServices, useWords } from '../../hooks/appContext';
import { useDialogs } from '../../hooks/useDialogs';

/** Sends what is pending, or names what is not sent. Resolves to whether to go on. */
export function useSendBeforeParting(): () => Promise<boolean> {
  const { t } = useWords();
  const { family } = useServices();
  const { confirm } = useDialogs();
  return async () => {
    const count = await family.sendLast();
    const warning = { title: t('family.unsentTitle', { count }), body: t('family.unsentBody') };
    return (
      count === 0 || confirm({ ...warning, icon: 'cloudAlert', tone: 'error' }, t('family.unsentConfirm'))
    );
  };
}
