import { tidyName } from '../input/text';
import type { Child } from '../records';

function survivorOf(child: Child, live: Map<string, Child>): Child {
  const path: Child[] = [];
  let current = child;
  while (!path.includes(current)) {
    path.push(current);
    const next = current.mergedInto === null ? undefined : live.get(current.mergedInto);
    if (!next) return current;
    current = next;
  }
  // Two phones can each merge into the other's profile. The lowest id ends the circle on both.
  return path.slice(path.indexOf(current)).reduce((lowest, other) => (other.id < lowest.id ? other : lowest));
}

/** The one place that follows `mergedInto`. A pointer to a deleted or unknown profile is ignored. */
export function resolveMerges(children: Child[]): { child: Child; duplicates: Child[] }[] {
  const live = children.filter((child) => !child.deleted);
  const byId = new Map(live.map((child) => [child.id, child]));
  const survivors = new Map(live.map((child) => [child, survivorOf(child, byId)]));
  return live
    .filter((child) => survivors.get(child) === child)
    .map((child) => ({
      child,
      duplicates: live.filter((other) => other !== child && survivors.get(other) === child),
    }));
}

export type Identity = Pick<Child, 'name' | 'birthDate'>;

export const haveSameName = (a: Identity, b: Identity): boolean =>
  tidyName(a.name).toLowerCase() === tidyName(b.name).toLowerCase();

/** Grounds for asking, never for merging: only a caregiver knows. */
export const looksLikeSameChild = (a: Identity, b: Identity): boolean =>
  a.birthDate === b.birthDate && haveSameName(a, b);
