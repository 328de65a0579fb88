import { useNavigation } from '@react-navigation/native';

import { deleteChild } from '../../../data/services/children';
import { looksLikeSameChild } from '../../../domain/children/merges';
import { canChange, isShared } from '../../../domain/family/family';
import { forRouteChild } from '../../components/childScreens';
import { StackScreen } from '../../components/Screen';
import { useCaregiver, useWords } from '../../hooks/appContext';
import { useProfiles } from '../../hooks/queries';
import { useMerging } from '../../hooks/useMerging';
import { Button } from '../../primitives/Button';
import { ask } from '../../primitives/Dialog';
import { Section } from '../../primitives/Layout';
import { showToast } from '../../primitives/Toast';
import { ChildFields } from './ChildFields';
import { useChildForm } from './useChildForm';

export const EditChildScreen = forRouteChild(function EditChild({ overview: { child } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const me = useCaregiver();
  const form = useChildForm(child);
  const profiles = useProfiles();
  const { canMergeWith, merge } = useMerging(child);
  const mergeable = profiles.filter(canMergeWith);
  const isOwn = canChange(child, child, me);
  const { name } = child;

  async function pickDuplicate() {
    const other = await ask(
      { title: t('merge.pickTitle', { name }), body: t('merge.pickBody'), icon: 'merge', tone: 'accent' },
      [
        ...mergeable.map((profile) => ({
          label: t('merge.sameAs', { name: profile.name }),
          answer: profile,
        })),
        { label: t('actions.cancel'), kind: 'link' },
      ],
    );
    if (!other) return;
    await merge(other);
    form.close();
  }

  async function remove() {
    const twin = mergeable.find((other) => looksLikeSameChild(other, child));
    const body = t(
      twin
        ? 'child.deleteDuplicateBody'
        : isShared(child, me)
          ? 'child.deleteSharedBody'
          : 'child.deleteBody',
    );
    const choice = await ask<'merge' | 'delete'>(
      { title: t('child.deleteTitle', { name }), body, icon: 'trash', tone: 'error' },
      [
        ...(twin ? [{ label: t('merge.action'), kind: 'primary', answer: 'merge' } as const] : []),
        { label: t('actions.delete'), kind: 'danger', answer: 'delete' },
        { label: t('actions.cancel') },
      ],
    );
    if (!choice) return;
    form.close();
    navigation.navigate('Tabs', undefined, { pop: true });
    if (twin && choice === 'merge') return merge(twin);
    await form.write((tx) => deleteChild(tx, child.id));
    showToast({ message: t('child.deleted', { name }) });
  }

  return (
    <StackScreen
      title={t('child.edit')}
      child={child}
      footer={<Button label={t('child.save')} onPress={form.save} />}
    >
      <ChildFields form={form} weightOnly={!isOwn} />
      {(isOwn || mergeable.length > 0) && (
        <Section title={t('profile.title')}>
          {mergeable.length > 0 && (
            <Button
              kind="secondary"
              icon="merge"
              label={t('merge.pick')}
              onPress={() => void form.run(pickDuplicate)}
            />
          )}
          {isOwn && (
            <Button
              kind="danger"
              icon="trash"
              label={t('child.delete')}
              onPress={() => void form.run(remove)}
            />
          )}
        </Section>
      )}
    </StackScreen>
  );
});
