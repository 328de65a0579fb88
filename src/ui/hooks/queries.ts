import {
  notifyManager,
  QueryClient,
  queryOptions,
  replaceEqualDeep,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import type { Services } from '../../data/openServices';
import {
  asHistoryPage,
  HISTORY_PAGE_SIZE,
  loadDosesAround,
  loadHistoryPage,
  loadOverviews,
  loadProfiles,
  type LogKind,
} from '../../data/store/childQueries';
import type { ChildOverview } from '../../domain/children/overview';
import { selectedProfile, type ChildProfile } from '../../domain/children/profile';
import type { Dose, Instant, LogEntry } from '../../domain/records';
import { useServices, useSetting } from './appContext';

// The default timer lets one frame of the old countdown through as a form closes.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

export const overviewsQuery = ({ store, device }: Services) =>
  queryOptions({
    queryKey: ['records', 'overviews'],
    queryFn: () => store.read(async (db) => loadOverviews(db, await loadProfiles(db), device.now())),
  });

const syncStatusQuery = ({ sync }: Services) =>
  queryOptions({ queryKey: ['sync'], queryFn: () => sync.status() });

/** Nothing here polls: a query runs again only when the store or the sync engine says that it changed. */
export async function createQueryClient(services: Services): Promise<QueryClient> {
  const client = new QueryClient({
    // These are local reads, which must not pause while the phone is offline.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
  services.store.onRecordsChanged(() => void client.invalidateQueries());
  services.sync.onStatusChange(() => void client.invalidateQueries(syncStatusQuery(services)));
  await Promise.all([
    client.prefetchQuery(overviewsQuery(services)),
    client.prefetchQuery(syncStatusQuery(services)),
  ]);
  return client;
}

export const untilReread = (client: QueryClient) =>
  client.refetchQueries({ queryKey: ['records'], type: 'active', stale: true }, { cancelRefetch: false });

export const useOverviewsQuery = () => useQuery(overviewsQuery(useServices()));

export const useOverviews = (): ChildOverview[] => useOverviewsQuery().data ?? [];

export const useProfiles = (): ChildProfile[] => useOverviews().map(({ child }) => child);

export function useSelectedOverview(): ChildOverview | undefined {
  const selected = selectedProfile(useProfiles(), useSetting('selectedChildId'));
  return useOverviews().find(({ child }) => child === selected);
}

export const useSyncStatus = () => useQuery(syncStatusQuery(useServices())).data;

/** A picked time can lie further back than the overview reaches. */
export function useDosesAround({ child, doses }: ChildOverview, pickedAt: Instant | null): Dose[] {
  const { store, device } = useServices();
  const { data } = useQuery({
    queryKey: ['records', 'dosesAround', child.ids, pickedAt],
    queryFn: () => store.read((db) => loadDosesAround(db, child.ids, pickedAt ?? 0, device.now())),
    enabled: pickedAt !== null,
    gcTime: 0,
  });
  return data ?? doses;
}

export function useHistory(overview: ChildOverview, kinds: LogKind[]) {
  const { ids } = overview.child;
  const recent = asHistoryPage(kinds.map((kind) => overview[kind]));
  // The newest entries are in memory already, so the list needn't wait for its first page, or redraw for it.
  const inMemory = recent.length > 0 ? { pages: [recent], pageParams: [null] } : undefined;
  const { store } = useServices();
  return useInfiniteQuery({
    queryKey: ['records', 'history', ids, kinds],
    queryFn: ({ pageParam }) => store.read((db) => loadHistoryPage(db, ids, kinds, pageParam)),
    placeholderData: inMemory,
    structuralSharing: (shown, read) => replaceEqualDeep(shown ?? inMemory, read),
    initialPageParam: null as LogEntry | null,
    getNextPageParam: (page) => (page.length < HISTORY_PAGE_SIZE ? null : page.at(-1)),
    gcTime: 0,
  });
}
