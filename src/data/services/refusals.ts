import { findProfile, type ChildProfile } from '../../domain/children/profile';
import { canChange } from '../../domain/family/family';
import type { Child, StoredRecord } from '../../domain/records';
import { loadProfiles } from '../store/childQueries';
import type { Transaction } from '../store/Transaction';

/** A write that the records no longer permit, because another phone changed them first. */
export class WriteRefused extends Error {
  constructor(readonly reason: 'childGone' | 'otherDoseGone' | 'notYours') {
    super(reason);
  }
}

export async function requireChild(tx: Transaction, id: string): Promise<ChildProfile> {
  const child = findProfile(await loadProfiles(tx.db), id);
  if (!child) throw new WriteRefused('childGone');
  return child;
}

export function requireOwnership(tx: Transaction, record: StoredRecord | null, child: Child): void {
  if (record && !canChange(record, child, tx.settings)) throw new WriteRefused('notYours');
}
