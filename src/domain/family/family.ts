import type { Child, Instant, StoredRecord } from '../records';

export const INVITE_CODE_LENGTH = 8;

/** The `familyId` of a child who was deleted from a family and lives on, on this phone alone. */
export const DELETED_FROM_FAMILY = 'deleted';

export interface Family {
  id: string;
  /** In order of joining. */
  memberIds: string[];
  memberNames: Record<string, string | null>;
  ownerId: string;
  inviteCode: string | null;
  inviteExpiresAt: Instant;
}

/** Who this phone is, and the family that it is in. */
export interface Caregiver {
  deviceId: string;
  uid: string | null;
  caregiverName: string | null;
  family: Pick<Family, 'id'> | null;
}

type Shareable = Pick<Child, 'familyId'>;

export const isShared = (child: Shareable, me: Caregiver): boolean => child.familyId === me.family?.id;

export const isAuthor = ({ createdBy }: Pick<StoredRecord, 'createdBy'>, me: Caregiver): boolean =>
  createdBy === me.uid || createdBy === me.deviceId;

/** In a family only its author changes a record. An unshared child's records all belong to this phone. */
export const canChange = (
  record: Pick<StoredRecord, 'createdBy'>,
  child: Shareable,
  me: Caregiver,
): boolean => !isShared(child, me) || isAuthor(record, me);

/** A shared profile can't point at one that the other phones will never receive. */
export const canMerge = (duplicate: Child, into: Child, me: Caregiver): boolean =>
  duplicate.id !== into.id &&
  canChange(duplicate, duplicate, me) &&
  (isShared(into, me) || !isShared(duplicate, me));
