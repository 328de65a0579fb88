import { problemOf } from '../../../data/sync/FamilyServer';
import { INVITE_CODE_LENGTH } from '../../../domain/family/family';
import { optionalText, tidyName } from '../../../domain/input/text';
import { MAX_LENGTH } from '../../../domain/records';
import { StackScreen } from '../../components/Screen';
import { useServices, useSetting, useWords } from '../../hooks/appContext';
import { lengthProblem, useFormScreen } from '../../hooks/useFormScreen';
import { Button } from '../../primitives/Button';
import { Text } from '../../primitives/Text';
import { TextField } from '../../primitives/TextField';

const CODE_PROBLEMS = ['unknown-code', 'expired-code', 'too-many-attempts', 'family-full'] as const;

function MembershipForm({ action }: { action: 'create' | 'join' | 'rename' }) {
  const words = useWords();
  const { t } = words;
  const { family } = useServices();
  const form = useFormScreen({ name: useSetting('caregiverName') ?? '', code: '' }, ({ name, code }) => ({
    name: lengthProblem(words, tidyName(name), MAX_LENGTH.name),
    // Caught here, so that a slip of the thumb doesn't use up one of the hour's tries.
    code:
      action === 'join' &&
      code.normalize('NFKC').match(/[a-z\d]/gi)?.length !== INVITE_CODE_LENGTH &&
      t('family.codeLength', { length: INVITE_CODE_LENGTH }),
  }));

  async function save() {
    const name = optionalText(tidyName(form.values.name));
    try {
      await (action === 'join' ? family.join(form.values.code, name) : family[action](name));
      form.close();
    } catch (error) {
      const problem = CODE_PROBLEMS.find((known) => known === problemOf(error));
      if (!problem) throw error;
      form.reject('code', t(`family.problem.${problem}`));
    }
  }

  return (
    <StackScreen
      title={t(`family.${action}`)}
      footer={<Button label={t(`family.${action}Save`)} busy={form.busy} onPress={() => form.submit(save)} />}
    >
      {action !== 'rename' && <Text tone="second">{t(`family.${action}Intro`)}</Text>}
      {action === 'join' && (
        <TextField
          label={t('family.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          value={form.values.code}
          error={form.errorOf('code')}
          onChangeText={(code) => form.set('code', code)}
        />
      )}
      <TextField
        label={t('family.yourName')}
        hint={t('family.yourNameHint')}
        autoCapitalize="words"
        value={form.values.name}
        error={form.errorOf('name')}
        onChangeText={(name) => form.set('name', name)}
      />
    </StackScreen>
  );
}

export const CreateFamilyScreen = () => <MembershipForm action="create" />;
export const JoinFamilyScreen = () => <MembershipForm action="join" />;
export const RenameScreen = () => <MembershipForm action="rename" />;
