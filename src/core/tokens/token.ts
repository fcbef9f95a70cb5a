import * as v from 'valibot';

/** A token's identity is `id`: its contract address, or `TRX` for the native coin. */
export const tokenSchema = v.object({
  id: v.string(),
  symbol: v.string(),
  name: v.string(),
  decimals: v.number(),
});
export type Token = v.InferOutput<typeof tokenSchema>;

export const TRX: Token = {id: 'TRX', symbol: 'TRX', name: 'TRON', decimals: 6};

export const SUN_PER_TRX = 1_000_000n;

/** One whole token with more decimals does not fit in a uint256. */
export const MAX_TOKEN_DECIMALS = 77;

export const tokenBalanceSchema = v.object({
  contractAddress: v.string(),
  amountBaseUnits: v.bigint(),
});
export type TokenBalance = v.InferOutput<typeof tokenBalanceSchema>;
