import { useNavigation } from '@react-navigation/native';

import type { Family } from '../../../domain/family/family';
import { dotted } from '../../../i18n/words';
import { useServices, useSetting, useWords } from '../../hooks/appContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useTask } from '../../hooks/useTask';
import { IconButton } from '../../primitives/IconTile';
import { Section } from '../../primitives/Layout';
import { ListRow } from '../../primitives/ListRow';

export function Members({ family: { memberIds, memberNames, ownerId } }: { family: Family }) {
  const { t } = useWords();
  const { family } = useServices();
  const navigation = useNavigation();
  const uid = useSetting('uid');
  const { run } = useTask();
  const { confirm } = useDialogs();

  async function remove(memberId: string, who: string) {
    const question = { title: t('family.removeTitle', { who }), body: t('family.removeBody') };
    if (await confirm({ ...question, tone: 'error', icon: 'people' }, t('family.remove', { who })))
      await family.remove(memberId);
  }

  return (
    <Section title={t('family.members')}>
      {memberIds.map((id, index) => {
        const who = memberNames[id] ?? t('family.unnamed', { number: index + 1 });
        const action =
          id === uid ? (
            <IconButton
              icon="edit"
              label={t('family.rename')}
              onPress={() => navigation.navigate('Rename')}
            />
          ) : (
            uid === ownerId && (
              <IconButton
                icon="close"
                label={t('family.remove', { who })}
                onPress={() => void run(() => remove(id, who))}
              />
            )
          );
        return (
          <ListRow
            key={id}
            icon="person"
            title={who}
            detail={dotted(id === uid && t('family.thisPhone'), id === ownerId && t('family.owner'))}
            trailing={action}
          />
        );
      })}
    </Section>
  );
}
