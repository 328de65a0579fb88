import { badgeFor, blindSpot, isClockWrong, type SyncStatus } from '../domain/family/syncStatus';
import type { Child, Instant } from '../domain/records';
import { MINUTE } from '../domain/time';
import { duration, when } from './timePhrases';
import type { Words } from './words';

export const badgeText = ({ t }: Words, status: SyncStatus): string =>
  t(`sync.badge.${badgeFor(status)}`, { pending: status.pending, refused: status.refused });

export const lastSyncedText = (words: Words, { lastSyncedAt }: SyncStatus, now: Instant): string =>
  lastSyncedAt === null
    ? words.t('sync.never')
    : words.t('sync.last', { when: when(words, lastSyncedAt, now) });

export const clockErrorText = (words: Words, { clockError }: SyncStatus): string =>
  words.t('sync.clockTitle', { span: duration(words, Math.round(Math.abs(clockError) / MINUTE)) });

/** The warning that goes with any answer that may rest on missing doses or a wrong clock. */
export function blindSpotText(words: Words, child: Child, status: SyncStatus, now: Instant): string | null {
  const spot = blindSpot(child, status);
  if (spot === 'unproven') return `${lastSyncedText(words, status, now)} ${words.t('sync.mayBeMissing')}`;
  if (spot) return words.t('sync.cutOff');
  return isClockWrong(status) ? `${clockErrorText(words, status)}.` : null;
}
