export function minBigInt(first: bigint, ...others: bigint[]): bigint {
  return others.reduce((min, value) => (value < min ? value : min), first);
}

export function maxBigInt(first: bigint, ...others: bigint[]): bigint {
  return others.reduce((max, value) => (value > max ? value : max), first);
}
