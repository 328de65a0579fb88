import { useNavigationState } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChildProfile } from '../../../domain/children/profile';
import { timeOf, type Instant, type LogEntry } from '../../../domain/records';
import { dayName } from '../../../i18n/timePhrases';
import { forSelectedChild, type ChildScreenProps } from '../../components/childScreens';
import { EntryRow } from '../../components/EntryRow';
import { Screen } from '../../components/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/States';
import { TabHeader } from '../../components/TabHeader';
import { useWords } from '../../hooks/appContext';
import { useHistory } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { Chips } from '../../primitives/Chips';
import { Section, Stack } from '../../primitives/Layout';
import { ScrollArea } from '../../primitives/ScrollArea';
import { COLUMN, SPACE } from '../../theme/tokens';

const FILTERS = ['all', 'readings', 'doses'] as const;
type Filter = (typeof FILTERS)[number];

/** An entry, or a moment in the day that the entries below belong to. */
type Line = LogEntry | Instant;

const withDayHeadings = (entries: LogEntry[]): Line[] =>
  entries.flatMap((entry, index) => {
    const above = entries[index - 1];
    return above && isSameDay(timeOf(above), timeOf(entry)) ? [entry] : [timeOf(entry), entry];
  });

function DayHeading({ at }: { at: Instant }) {
  return <Section title={dayName(useWords(), at, useNow())} />;
}

const HistoryLine = memo(function HistoryLine({ line, child }: { line: Line; child: ChildProfile }) {
  const { format } = useWords();
  return (
    <View style={styles.line}>
      {typeof line === 'number' ? (
        <DayHeading at={line} />
      ) : (
        <EntryRow entry={line} child={child} time={format.time(timeOf(line))} />
      )}
    </View>
  );
});

function Entries({ overview, filter }: ChildScreenProps & { filter: Filter }) {
  const { child } = overview;
  const { t } = useWords();
  const { data, isPlaceholderData, isError, refetch, hasNextPage, fetchNextPage } = useHistory(
    overview,
    filter === 'all' ? ['readings', 'doses'] : [filter],
  );
  const lines = useMemo(() => withDayHeadings(data?.pages.flat() ?? []), [data]);

  if (isError || lines.length === 0) {
    const empty = (
      <EmptyState
        icon="list"
        title={t(`history.empty.${filter}`)}
        body={t('history.emptyBody', { name: child.name })}
      />
    );
    return (
      <ScrollArea>
        {isError ? <ErrorState onRetry={() => void refetch()} /> : data ? empty : <LoadingState />}
      </ScrollArea>
    );
  }
  return (
    <FlashList
      data={lines}
      // The rows in view come first. Those below follow with the first page from the database.
      drawDistance={isPlaceholderData ? 0 : 250}
      keyExtractor={(line) => (typeof line === 'number' ? String(line) : line.id)}
      getItemType={(line) => typeof line}
      renderItem={({ item }) => <HistoryLine line={item} child={child} />}
      // Left on, a new entry would arrive out of sight above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => hasNextPage && void fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
    />
  );
}

export const HistoryScreen = forSelectedChild(function History({ overview }) {
  const { child } = overview;
  const { t } = useWords();
  const [filter, setFilter] = useState<Filter>('all');
  // Behind another tab, every save would read again all the pages that had been scrolled through.
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'History');
  const header = (
    <Stack gap="m">
      <TabHeader title={t('tabs.History')} child={child} />
      <Chips<Filter>
        label={t('history.filter')}
        options={FILTERS}
        selected={filter}
        nameOf={(each) => t(`history.filters.${each}`)}
        onSelect={setFilter}
      />
    </Stack>
  );
  return (
    <Screen aboveTabs header={header}>
      {isCurrentTab && <Entries key={`${child.id} ${filter}`} overview={overview} filter={filter} />}
    </Screen>
  );
});

const styles = StyleSheet.create({ line: { ...COLUMN, paddingBottom: SPACE.s } });
