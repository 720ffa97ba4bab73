const MAX_LISTED_IDS = 5;

/** `rules` maps the description of a violation to the predicate that detects it. */
export function describeViolations<Entity extends { id: number }>(
  kind: string,
  entities: readonly Entity[],
  rules: Record<string, (entity: Entity, index: number) => boolean>,
): string[] {
  return Object.entries(rules).flatMap(([description, isViolation]) => {
    const ids = entities.filter(isViolation).map(({ id }) => id);
    if (ids.length === 0) return [];
    const total = ids.length > MAX_LISTED_IDS ? ` (${ids.length} in all)` : '';
    return `${kind} ${ids.slice(0, MAX_LISTED_IDS).join(', ')} ${description}${total}`;
  });
}

/** Makes a predicate that is true for a key that it has been given before. */
export function createRepeatDetector<Key>(): (key: Key) => boolean {
  const seenKeys = new Set<Key>();
  return (key) => {
    const isRepeat = seenKeys.has(key);
    seenKeys.add(key);
    return isRepeat;
  };
}
