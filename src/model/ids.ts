/**
 * What a planet generates (counties excepted) has ids from this value upward. Everything else is
 * allocated below it, so an id tells whether a region inherited the entity.
 */
export const FIRST_PLANET_ID = 1_000_000;

export function isPlanetId(id: number): boolean {
  return id >= FIRST_PLANET_ID;
}

/** The id that follows the highest one that `entities` use outside the planet range. */
export function getNextId(entities: readonly { id: number }[]): number {
  return entities.reduce(
    (nextId, { id }) => (isPlanetId(id) ? nextId : Math.max(nextId, id + 1)),
    0,
  );
}
