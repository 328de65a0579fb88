import { badgeFor, blindSpot, type SyncStatus } from '../domain/family/syncStatus';
import type { Child, Instant } from '../domain/records';
import { when } from './timePhrases';
import type { Words } from './words';

export const badgeText = ({ t }: Words, status: SyncStatus): string =>
  t(`sync.badge.${badgeFor(status)}`, { pending: status.pending, refused: status.refused });

export const lastSyncedText = (words: Words, { lastSyncedAt }: SyncStatus, now: Instant): string =>
  lastSyncedAt === null
    ? words.t('sync.never')
    : words.t('sync.last', { when: when(words, lastSyncedAt, now) });

/** The warning that goes with any answer about a child whose other doses this phone may not have. */
export function blindSpotText(words: Words, child: Child, status: SyncStatus, now: Instant): string | null {
  const spot = blindSpot(child, status);
  if (spot === 'unproven') return `${lastSyncedText(words, status, now)} ${words.t('sync.mayBeMissing')}`;
  return spot && words.t('sync.cutOff');
}
