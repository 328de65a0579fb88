import { CHILD_COLOUR_COUNT, type Child } from '../records';

/** The least used, so that twins with one initial still differ. */
export function nextColour(children: readonly Pick<Child, 'colour'>[]): number {
  const uses = Array.from(
    { length: CHILD_COLOUR_COUNT },
    (_, colour) => children.filter((child) => child.colour === colour).length,
  );
  return uses.indexOf(Math.min(...uses));
}
