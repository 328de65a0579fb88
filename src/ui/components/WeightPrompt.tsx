import { useNavigation } from '@react-navigation/native';

import type { ChildProfile } from '../../domain/children/profile';
import { isWeighingDue } from '../../domain/children/weight';
import { weighedAgo } from '../../i18n/childPhrases';
import { useWords } from '../hooks/appContext';
import { useNow } from '../hooks/useNow';
import { ListRow } from '../primitives/ListRow';
import { usePalette } from '../theme/theme';

/** Asks for a weight that is missing or old. It never blocks. */
export function WeightPrompt({ child }: { child: ChildProfile }) {
  const words = useWords();
  const { t } = words;
  const { warning } = usePalette();
  const navigation = useNavigation();
  const now = useNow();
  const { id: childId, name } = child;
  const [latest] = child.weighings;
  if (latest && !isWeighingDue(latest.recordedAt, child.birthDate, now)) return null;
  return (
    <ListRow
      icon="weight"
      colour={warning}
      title={t(latest ? 'weight.dueTitle' : 'weight.missingTitle', { name })}
      detail={
        latest
          ? t('weight.dueBody', { ago: weighedAgo(words, latest.recordedAt, now) })
          : t('weight.missingBody')
      }
      onPress={() => navigation.navigate(latest ? 'Weight' : 'EditChild', { childId })}
    />
  );
}
