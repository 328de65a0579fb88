import { StackActions, useNavigation } from '@react-navigation/native';

import { entryTimeProblem } from '../../../domain/input/entryTime';
import type { Dose } from '../../../domain/records';
import { useWords } from '../../hooks/appContext';
import { useProfiles } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { Button } from '../../primitives/Button';

/** Each opens the dose in another child's form, where that child's limits apply. */
export function MoveDoseButtons({ dose }: { dose: Dose }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const others = useProfiles().filter(({ ids }) => !ids.includes(dose.childId));
  if (entryTimeProblem(dose.givenAt, useNow())) return null;
  return others.map(({ id, name }) => (
    <Button
      key={id}
      kind="secondary"
      icon="person"
      label={t('dose.moveTo', { name })}
      onPress={() => navigation.dispatch(StackActions.replace('LogMedicine', { childId: id, moved: dose }))}
    />
  ));
}
