export const RANKING_LENGTH = 5;

/** Keeps `ranking` as the first `RANKING_LENGTH` items by `compare`, without sorting them all. Equal items keep their order. */
export function addToRanking<Item>(
  ranking: Item[],
  item: Item,
  compare: (first: Item, second: Item) => number,
): void {
  const lastItem = ranking[RANKING_LENGTH - 1];
  if (lastItem === undefined || compare(item, lastItem) < 0) {
    ranking.push(item);
    ranking.sort(compare).splice(RANKING_LENGTH);
  }
}
