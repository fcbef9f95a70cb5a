import type Decimal from 'decimal.js';

import {
  type FiatChange,
  computeChange,
  computeFiatValue,
  computeStartValue,
  sumFiatValues,
} from '@app/core/prices/fiat';

import type {ClassifiedToken} from './token-classification';

/** A unit price in the user's currency. */
export interface TokenPrice {
  value: Decimal;
  change24hPercent: Decimal | null;
  updatedTimeMs: number;
}

export interface Holding {
  token: ClassifiedToken;
  /** For TRX, includes the staked and the unfreezing amounts. */
  amountBaseUnits: bigint;
  /** The part that can be sent. */
  availableBaseUnits: bigint;
}

export interface Asset extends Holding {
  price: TokenPrice | null;
  /** In the user's currency. `null` without a price. */
  value: Decimal | null;
}

export function createAsset(holding: Holding, price: TokenPrice | null): Asset {
  const {amountBaseUnits, token} = holding;
  const value =
    price && computeFiatValue(amountBaseUnits, token.decimals, price.value);
  return {...holding, price, value};
}

const STATUS_RANKS = {verified: 0, unverified: 1, spam: 2};

/** By value, then verified before unverified. Ties keep their order. */
export function sortAssets(assets: readonly Asset[]): Asset[] {
  const pricedAssets = assets.flatMap(asset =>
    asset.value ? [{asset, value: asset.value}] : [],
  );
  const unpricedAssets = assets.filter(asset => asset.value === null);
  pricedAssets.sort((first, second) => second.value.comparedTo(first.value));
  unpricedAssets.sort(
    (first, second) =>
      STATUS_RANKS[first.token.status] - STATUS_RANKS[second.token.status],
  );
  return [...pricedAssets.map(({asset}) => asset), ...unpricedAssets];
}

/**
 * Leaves out unpriced assets. Returns `null` instead of a misleading zero, when
 * verified tokens are held and none of them has a price.
 */
export function computeTotal(assets: readonly Asset[]): Decimal | null {
  const heldAssets = assets.filter(
    asset => asset.amountBaseUnits > 0n && asset.token.status === 'verified',
  );
  const values = heldAssets.flatMap(asset => asset.value ?? []);
  return heldAssets.length > 0 && values.length === 0
    ? null
    : sumFiatValues(values);
}

/** The time of the least recently fetched price, or `null` when no asset has one. */
export function findOldestPriceTimeMs(assets: readonly Asset[]): number | null {
  const timesMs = assets.flatMap(({price}) => price?.updatedTimeMs ?? []);
  return timesMs.length > 0 ? Math.min(...timesMs) : null;
}

/** The effect of the last 24 hours' prices on the current holdings whose change is known. */
export function computeChange24h(assets: readonly Asset[]): FiatChange | null {
  const startValues: Decimal[] = [];
  const endValues: Decimal[] = [];
  for (const {price, value} of assets) {
    if (value && price?.change24hPercent) {
      startValues.push(computeStartValue(value, price.change24hPercent));
      endValues.push(value);
    }
  }
  const startTotal = sumFiatValues(startValues);
  return startTotal.isZero()
    ? null
    : computeChange(startTotal, sumFiatValues(endValues));
}
