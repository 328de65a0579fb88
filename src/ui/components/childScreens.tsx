import { memo, useDeferredValue, type ComponentType } from 'react';

import type { ChildOverview } from '../../domain/children/overview';
import { useWords } from '../hooks/appContext';
import { useOverviews, useOverviewsQuery, useSelectedOverview } from '../hooks/queries';
import { ScrollArea } from '../primitives/ScrollArea';
import { Screen, StackScreen } from './Screen';
import { EmptyState, ErrorState } from './States';

export interface ChildScreenProps {
  overview: ChildOverview;
}

/** For a tab. After a failed read it shows no countdown at all, since the last one may be out of date. */
export function forSelectedChild(Content: ComponentType<ChildScreenProps>) {
  return function SelectedChildScreen() {
    const { isError, refetch } = useOverviewsQuery();
    const overview = useSelectedOverview();
    if (!isError) return overview && <Content overview={overview} />;
    return (
      <Screen aboveTabs>
        <ScrollArea>
          <ErrorState onRetry={() => void refetch()} />
        </ScrollArea>
      </Screen>
    );
  };
}

/** For a screen that stays with the child it was opened for, whoever is selected meanwhile. */
export function forRouteChild<Params extends { childId: string }>(
  component: ComponentType<ChildScreenProps & { params: Params }>,
) {
  const Content = memo(component);
  return function RouteChildScreen({ route: { params } }: { route: { params: Params } }) {
    const { t } = useWords();
    // Deferred, so that a form which has saved closes without first redrawing for its own entry.
    const overview = useDeferredValue(useOverviews()).find(({ child }) => child.ids.includes(params.childId));
    if (overview) return <Content key={params.childId} overview={overview} params={params} />;
    return (
      <StackScreen title={t('profile.title')}>
        <EmptyState icon="person" title={t('child.gone')} />
      </StackScreen>
    );
  };
}
