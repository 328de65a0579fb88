import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { NewerDatabaseError } from '../../../data/store/migrations';
import { ErrorState } from '../../components/States';
import { useWords } from '../../hooks/appContext';
import { ScrollArea } from '../../primitives/ScrollArea';
import { SPACE } from '../../theme/tokens';

/** There is no "start afresh" here: an empty database would answer "Allowed now". */
export function CannotOpenScreen({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useWords();
  const body = t(error instanceof NewerDatabaseError ? 'states.newerBody' : 'states.openFailedBody');
  return (
    <SafeAreaView style={styles.page}>
      <ScrollArea>
        <ErrorState title={t('states.openFailedTitle')} body={body} onRetry={onRetry} />
      </ScrollArea>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, paddingTop: SPACE.xxl } });
