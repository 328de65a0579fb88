import { newest, oldestFirst } from '../order';
import { MEDICINES, type Child, type Medicine, type ProfileEntry } from '../records';
import { resolveMerges } from './merges';

type Weighing = ProfileEntry & { weightKg: number };

/** A child as the app sees one: duplicates merged, and the newest of each profile entry applied. */
export interface ChildProfile extends Child {
  /** Profiles merged into this one. */
  duplicates: Child[];
  /** This profile's id and its duplicates'. Records under any of them are this child's. */
  ids: string[];
  /** Newest first. */
  weighings: Weighing[];
  weightKg: number | null;
  /** Each medicine to avoid, with the reason. */
  avoid: Partial<Record<Medicine, string>>;
  adviceTaken: Pick<ProfileEntry, 'recordedAt' | 'excessMgPerKg'>[];
}

const recordedAt = (entry: ProfileEntry) => entry.recordedAt;
const isWeighing = (entry: ProfileEntry): entry is Weighing => entry.weightKg !== null;

function medicinesToAvoid(entries: ProfileEntry[]): ChildProfile['avoid'] {
  const avoid: ChildProfile['avoid'] = {};
  for (const medicine of MEDICINES) {
    const marks = entries.filter((entry) => entry.medicine === medicine);
    const mark = newest(marks, recordedAt);
    if (mark?.kind === 'avoid') avoid[medicine] = mark.reason ?? '';
  }
  return avoid;
}

export function buildProfiles(children: Child[], allEntries: ProfileEntry[]): ChildProfile[] {
  const profiles = resolveMerges(children).map(({ child, duplicates }) => {
    const ids = [child.id, ...duplicates.map(({ id }) => id)];
    const entries = allEntries.filter((entry) => !entry.deleted && ids.includes(entry.childId));
    const weighings = oldestFirst(entries.filter(isWeighing), recordedAt).reverse();
    return {
      ...child,
      duplicates,
      ids,
      weighings,
      weightKg: weighings[0]?.weightKg ?? null,
      avoid: medicinesToAvoid(entries),
      adviceTaken: entries.filter((entry) => entry.kind === 'adviceTaken'),
    };
  });
  return oldestFirst(profiles, (profile) => profile.createdAt);
}

export const findProfile = (profiles: ChildProfile[], id: string | null): ChildProfile | undefined =>
  profiles.find((profile) => id !== null && profile.ids.includes(id));

/** The first child stands in when the selected one has been deleted. */
export const selectedProfile = (
  profiles: ChildProfile[],
  selectedId: string | null,
): ChildProfile | undefined => findProfile(profiles, selectedId) ?? profiles[0];
