/** Union-find over sparse ids. The root of a set is its lowest id. */
export function createDisjointSets(): {
  findRootId: (id: number) => number;
  joinIds: (firstId: number, secondId: number) => void;
} {
  const parentIds = new Map<number, number>();
  const findRootId = (memberId: number): number => {
    let rootId = memberId;
    for (let id = parentIds.get(rootId); id !== undefined; id = parentIds.get(id)) rootId = id;
    if (rootId !== memberId) parentIds.set(memberId, rootId);
    return rootId;
  };
  const joinIds = (firstId: number, secondId: number): void => {
    const rootIds = [findRootId(firstId), findRootId(secondId)];
    if (rootIds[0] !== rootIds[1]) parentIds.set(Math.max(...rootIds), Math.min(...rootIds));
  };
  return { findRootId, joinIds };
}
