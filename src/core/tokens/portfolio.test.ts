import Decimal from 'decimal.js';

import {
  computeChange24h,
  computeTotal,
  createAsset,
  sortAssets,
} from './portfolio';

function createTestAsset(
  id: string,
  amountBaseUnits: bigint,
  price: string | null,
  change24h: string | null = null,
) {
  const status = id === 'MEME' ? 'unverified' : 'verified';
  return createAsset(
    {
      token: {
        id,
        symbol: id,
        name: id,
        decimals: 0,
        status,
        spamReason: null,
        isHidden: false,
      },
      amountBaseUnits,
      availableBaseUnits: amountBaseUnits,
    },
    price === null
      ? null
      : {
          value: new Decimal(price),
          change24hPercent: change24h === null ? null : new Decimal(change24h),
          updatedTimeMs: 0,
        },
  );
}

test('the total leaves out an unpriced token', () => {
  const assets = [
    createTestAsset('TRX', 100n, '0.25'),
    createTestAsset('HTX', 100n, null),
  ];

  expect(computeTotal(assets)?.toFixed()).toBe('25');
});

test('an empty wallet totals zero without prices', () => {
  expect(computeTotal([createTestAsset('TRX', 0n, null)])?.toFixed()).toBe('0');
});

test('a funded wallet has no total without prices', () => {
  expect(computeTotal([createTestAsset('TRX', 1n, null)])).toBeNull();
});

test('the 24-hour change weighs each asset by its value', () => {
  // 100 → 125 and 100 → 95.
  const change = computeChange24h([
    createTestAsset('TRX', 125n, '1', '25'),
    createTestAsset('JST', 95n, '1', '-5'),
  ]);

  expect([change?.amount.toFixed(), change?.percent.toFixed()]).toEqual([
    '20',
    '10',
  ]);
});

test('an empty wallet has no 24-hour change', () => {
  expect(computeChange24h([createTestAsset('TRX', 0n, '1', '2')])).toBeNull();
});

test('assets are ordered by value, then verified before unverified', () => {
  const assets = sortAssets([
    createTestAsset('MEME', 900n, null),
    createTestAsset('TRX', 1n, '1'),
    createTestAsset('HTX', 1n, null),
    createTestAsset('USDT', 2n, '1'),
  ]);

  expect(assets.map(({token}) => token.id)).toEqual([
    'USDT',
    'TRX',
    'HTX',
    'MEME',
  ]);
});
