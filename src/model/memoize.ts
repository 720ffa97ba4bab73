/** Caches the result for each `key` object. Map values are immutable, so identity is enough. */
export function memoizeByIdentity<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const cache = new WeakMap<Key, Result>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Result;
  };
}

const getIdIndex = memoizeByIdentity((entities: readonly { id: number }[]) => {
  const index = new Map<number, { id: number }>();
  entities.forEach((entity) => index.set(entity.id, entity));
  return index;
});

export function indexById<Entity extends { id: number }>(
  entities: readonly Entity[],
): ReadonlyMap<number, Entity> {
  return getIdIndex(entities) as Map<number, Entity>;
}

/** For an `id` that the invariants guarantee; throws if it does not resolve. */
export function getById<Entity extends { id: number }>(
  entities: readonly Entity[],
  id: number,
): Entity {
  const entity = indexById(entities).get(id);
  if (!entity) throw new Error(`No entity has id ${id}`);
  return entity;
}
