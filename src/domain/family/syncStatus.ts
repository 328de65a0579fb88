import type { Child, Instant } from '../records';
import { MINUTE } from '../time';

export type PauseCause = 'signIn' | 'removed' | 'refused';

export const PROOF_LIFETIME = 2 * MINUTE;
const TOLERATED_CLOCK_ERROR = 5 * MINUTE;

export interface SyncStatus {
  enabled: boolean;
  familyId: string | null;
  pausedBy: PauseCause | null;
  online: boolean;
  /** The server has answered within PROOF_LIFETIME, and all that it held then is on this phone. */
  proven: boolean;
  lastSyncedAt: Instant | null;
  pending: number;
  /** Rows that the server refused. They still count on this phone. */
  refused: number;
  /** How far this phone's clock is ahead of the server's. */
  clockError: number;
}

export type SyncBadge =
  'off' | 'paused' | 'noFamily' | 'pending' | 'notSent' | 'offline' | 'synced' | 'unproven';

export function badgeFor(status: SyncStatus): SyncBadge {
  if (!status.enabled) return 'off';
  if (status.pausedBy) return 'paused';
  if (!status.familyId) return 'noFamily';
  if (status.pending > 0) return 'pending';
  if (status.refused > 0) return 'notSent';
  if (status.proven) return 'synced';
  return status.online ? 'unproven' : 'offline';
}

/** Why this phone may be missing another caregiver's dose for a child, if it may. */
export function blindSpot(child: Pick<Child, 'familyId'>, status: SyncStatus): 'cutOff' | 'unproven' | null {
  if (child.familyId === null) return null;
  if (!status.enabled || child.familyId !== status.familyId || status.pausedBy === 'removed') return 'cutOff';
  return status.proven ? null : 'unproven';
}

export const isClockWrong = ({ enabled, clockError }: SyncStatus): boolean =>
  enabled && Math.abs(clockError) > TOLERATED_CLOCK_ERROR;
