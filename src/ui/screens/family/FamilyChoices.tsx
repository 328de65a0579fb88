import { useNavigation } from '@react-navigation/native';

import { useWords } from '../../hooks/appContext';
import { ListRow } from '../../primitives/ListRow';
import { Text } from '../../primitives/Text';

export function FamilyChoices() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <>
      <Text tone="second">{t('family.setupBody')}</Text>
      <ListRow
        icon="addPerson"
        title={t('family.create')}
        detail={t('family.createDetail')}
        onPress={() => navigation.navigate('CreateFamily')}
      />
      <ListRow
        icon="key"
        title={t('family.join')}
        detail={t('family.joinDetail')}
        onPress={() => navigation.navigate('JoinFamily')}
      />
    </>
  );
}
