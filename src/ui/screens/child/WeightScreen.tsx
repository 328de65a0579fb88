import { Keyboard } from 'react-native';

import { recordWeight } from '../../../data/services/children';
import { parseWeight } from '../../../domain/children/weight';
import { weightText } from '../../../i18n/childPhrases';
import { forRouteChild } from '../../components/childScreens';
import { StackScreen } from '../../components/Screen';
import { useHost, useSetting } from '../../hooks/appContext';
import { useFormScreen } from '../../hooks/useFormScreen';
import { Button } from '../../primitives/Button';
import { showToast } from '../../primitives/Toast';
import { confirmWeight, WeightField, weightProblem } from './WeightField';

export const WeightScreen = forRouteChild(function Weight({ overview: { child } }) {
  const { words, device } = useHost();
  const { t } = words;
  const { name } = child;
  const form = useFormScreen({ weight: { text: '', unit: useSetting('weightUnit') } }, ({ weight }) => ({
    weight: weightProblem(words, weight),
  }));
  const { weight } = form.values;

  async function save() {
    const typedKg = parseWeight(weight.text, weight.unit).value;
    const meant =
      typedKg && (await confirmWeight(words, typedKg, weight.unit, child.birthDate, device.now()));
    if (!meant) return;
    const { kg, unit } = meant;
    await form.write(async (tx) => {
      await recordWeight(tx, child.id, kg);
      await tx.changeSettings({ weightUnit: unit });
    });
    form.close();
    showToast({ message: t('form.saved', { entry: weightText(words, kg, unit), name }) });
  }

  return (
    <StackScreen
      title={t('weight.title')}
      child={child}
      footer={<Button label={t('weight.save', { name })} onPress={() => form.submit(save)} />}
    >
      <WeightField
        // Android says nothing of a keyboard that stays open from the last screen, so Save would lie under it.
        autoFocus={!Keyboard.isVisible()}
        value={weight}
        hint={t('weight.intro')}
        error={form.errorOf('weight')}
        onChange={(typed) => form.set('weight', typed)}
      />
    </StackScreen>
  );
});
