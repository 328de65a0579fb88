import { ask, type Message } from '../primitives/Dialog';
import { useWords } from './appContext';

export function useDialogs() {
  const { t } = useWords();
  return {
    tell: (message: Message) => ask(message, [{ label: t('actions.ok'), kind: 'primary' }]),

    async confirm(
      message: Message,
      label: string,
      cancelLabel: string = t('actions.cancel'),
    ): Promise<boolean> {
      const kind = message.tone === 'error' ? 'danger' : 'tinted';
      return (await ask(message, [{ label, kind, answer: true }, { label: cancelLabel }])) ?? false;
    },
  };
}
