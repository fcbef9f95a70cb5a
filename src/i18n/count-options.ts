import {formatInteger} from '@app/core/amount-format';

/** The options of a plural string that shows its count as `{{number}}`. */
export function createCountOptions(count: bigint | number) {
  return {count: Number(count), number: formatInteger(count)};
}
