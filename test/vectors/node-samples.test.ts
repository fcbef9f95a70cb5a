import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {TronWeb} from 'tronweb';

import {getTotalStakedSun} from '@app/core/chain/account';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {USDT_CONTRACT_ADDRESS} from '@test/support/sample-addresses';
import {createClientWithReply} from '@test/support/stub-chain-client';

const DIRECTORY = join(__dirname, '../../../shared/data/node-samples');
const SAMPLE_OWNER_ADDRESS = 'TGJn1wnUYHJbvN88cynZbsAz2EMeZq73yx';
const SAMPLE_RECIPIENT_ADDRESS = 'TEFik7dGm6r5Y1Af9mGwnELuJLa1jXDDUB';
const STAKED_ADDRESS = 'TL24LCps5FKwp3PoU1MvrYrwhi5LU1tHre';
const PAGE_QUERY = {limit: 200};

function readSample(name: string): string {
  return readFileSync(join(DIRECTORY, `${name}.json`), 'utf8');
}

function createSampleClient(name: string) {
  return createClientWithReply(readSample(name));
}

/** A `gettransactionbyid` reply lacks only `block_timestamp` to be an index row. */
async function readAsIndexRow(name: string) {
  const row = {block_timestamp: 1, ...JSON.parse(readSample(name))};
  const client = createClientWithReply({data: [row]});
  return (await client.getTransactionPage(TEST_ADDRESS, PAGE_QUERY)).rows[0];
}

describe('node replies', () => {
  test('getaccount-staked-visible', async () => {
    const client = createSampleClient('getaccount-staked-visible');

    expect(
      await client.getAccount('TEB39Rt69QkgD1BKhqaRNqGxfQzCarkRCb'),
    ).toMatchObject({
      balanceSun: 2_928_601_454n,
      stake: {bandwidth: {undelegatedSun: 650_000_000n}},
      votes: [{count: 650n}],
    });
  });

  test('getaccount-unknown', async () => {
    expect(
      await createSampleClient('getaccount-unknown').getAccount(TEST_ADDRESS),
    ).toBeNull();
  });

  test('Stake 1.0 and 2.0 add up to the 403 votes that the node reports', async () => {
    const client = createClientWithReply(
      JSON.parse(readSample('v1-account-staked')).data[0],
    );

    const account = await client.getAccount(STAKED_ADDRESS);

    expect(getTotalStakedSun(account!)).toBe(403_000_000n);
  });

  test('getaccountresource-energy', async () => {
    expect(
      await createSampleClient('getaccountresource-energy').getAccountResources(
        STAKED_ADDRESS,
      ),
    ).toMatchObject({
      freeBandwidth: {limit: 600n, used: 0n},
      energy: {limit: 4448n, used: 0n},
    });
  });

  test('triggerconstantcontract-usdt-balance', async () => {
    const result = await createSampleClient(
      'triggerconstantcontract-usdt-balance',
    ).callContract({
      ownerAddress: TEST_ADDRESS,
      contractAddress: USDT_CONTRACT_ADDRESS,
      dataHex: '',
    });

    expect(result).toEqual({
      status: 'succeeded',
      returnDataHex: '821218a'.padStart(64, '0'),
      energyUsed: 4062n,
      logCount: 0,
    });
  });

  test.each<[string, object]>([
    ['broadcasttransaction-success', {status: 'accepted'}],
    [
      'broadcasttransaction-validate-error',
      {
        status: 'refused',
        code: 'CONTRACT_VALIDATE_ERROR',
        message: 'Contract validate error : Cannot transfer TRX to yourself.',
      },
    ],
  ])('%s', async (name, expected) => {
    expect(await createSampleClient(name).broadcastTransaction('00')).toEqual(
      expected,
    );
  });

  test.each<[string, object]>([
    [
      'gettransactioninfobyid-activation',
      {feeSun: 1_100_000n, bandwidthFeeSun: 100_000n},
    ],
    ['gettransactioninfobyid-claim', {feeSun: 0n, withdrawnSun: 6_600_255n}],
    [
      'gettransactioninfobyid-usdt-transfer',
      {feeSun: 26_420_100n, energyUsed: 130_285n},
    ],
  ])('%s', async (name, expected) => {
    const {id} = JSON.parse(readSample(name));

    expect(await createSampleClient(name).getReceipt(id, 'full')).toMatchObject(
      {failure: null, ...expected},
    );
  });

  test('listwitnesses', async () => {
    const representatives =
      await createSampleClient('listwitnesses').getRepresentatives();

    expect(representatives.map(({voteCount}) => voteCount)).toEqual([
      317_269_760n,
      312_761_034n,
      298_493_753n,
      288_043n,
      213n,
      0n,
    ]);
  });

  test.each<[string, object]>([
    ['trx-transfer', {type: 'transfer'}],
    ['trx-transfer-memo', {type: 'transfer', memo: expect.any(String)}],
    [
      'usdt-transfer',
      {type: 'tokenTransfer', contractAddress: USDT_CONTRACT_ADDRESS},
    ],
    ['freeze-bandwidth', {type: 'stake', resource: 'bandwidth'}],
    ['freeze-energy', {type: 'stake', resource: 'energy'}],
    ['unfreeze-bandwidth', {type: 'unstake', resource: 'bandwidth'}],
    ['vote', {type: 'vote'}],
  ])('gettransactionbyid-%s', async (suffix, operation) => {
    expect(await readAsIndexRow(`gettransactionbyid-${suffix}`)).toMatchObject({
      operation,
    });
  });
});

describe('index replies', () => {
  test('v1-account-staked', async () => {
    expect(
      await createSampleClient('v1-account-staked').getTokenBalances(
        STAKED_ADDRESS,
      ),
    ).toEqual([
      {
        contractAddress: 'TLa2f6VPqDgRE67v1736s7bJ8Ray5wYjU7',
        amountBaseUnits: 1_000_000n,
      },
      {
        contractAddress: 'TCFLL5dx5ZJdKnWuesXxi1VPwjLVmWZZy9',
        amountBaseUnits: 1_234_000_000_000_000_000n,
      },
      {
        contractAddress: 'TXL6rJbvmjD46zeN1JssfgxvSo99qC8MRT',
        amountBaseUnits: 13_409_316_000_000_000_000n,
      },
    ]);
  });

  test('v1-account-legacy', async () => {
    const [{address, trc20}] = JSON.parse(readSample('v1-account-legacy')).data;

    const balances = await createSampleClient(
      'v1-account-legacy',
    ).getTokenBalances(TronWeb.address.fromHex(address));

    expect(
      balances.map(balance => ({
        [balance.contractAddress]: String(balance.amountBaseUnits),
      })),
    ).toEqual(trc20);
  });

  test.each<[string, object]>([
    [
      'trx-transfer',
      {
        feeSun: 266_000n,
        blockTimeMs: 1_756_914_747_000,
        operation: {
          type: 'transfer',
          ownerAddress: SAMPLE_OWNER_ADDRESS,
          recipientAddress: SAMPLE_RECIPIENT_ADDRESS,
          amountSun: 10_000n,
        },
      },
    ],
    ['trx-dust', {operation: {type: 'transfer', amountSun: 1n}}],
    [
      'trc10-spam',
      {operation: {type: 'other', contractType: 'TransferAssetContract'}},
    ],
    [
      'usdt-transfer',
      {
        feeSun: 12_987_800n,
        energyUsed: 130_285n,
        bandwidthUsed: 345n,
        operation: {
          type: 'tokenTransfer',
          recipientAddress: SAMPLE_RECIPIENT_ADDRESS,
          amountBaseUnits: 10_000n,
        },
      },
    ],
    [
      'out-of-energy',
      {
        failure: 'outOfEnergy',
        feeSun: 54_171_200n,
        operation: {type: 'contractCall'},
      },
    ],
  ])('v1-transaction-%s', async (suffix, expected) => {
    expect(await readAsIndexRow(`v1-transaction-${suffix}`)).toMatchObject(
      expected,
    );
  });

  test('v1-transactions-page', async () => {
    expect(
      await createSampleClient('v1-transactions-page').getTransactionPage(
        TEST_ADDRESS,
        PAGE_QUERY,
      ),
    ).toMatchObject({
      rows: {length: 2},
      nextCursor: expect.any(String),
      skippedRowCount: 0,
    });
  });

  test('v1-trc20-last-page', async () => {
    expect(
      await createSampleClient('v1-trc20-last-page').getTokenEventPage(
        SAMPLE_OWNER_ADDRESS,
        PAGE_QUERY,
      ),
    ).toMatchObject({
      rows: [
        {
          token: {id: USDT_CONTRACT_ADDRESS, decimals: 6},
          amountBaseUnits: 10_000n,
        },
        {
          token: {symbol: 'USDDOLD'},
          amountBaseUnits: 1_052_192_663_968_474_700n,
        },
        {amountBaseUnits: 1_067_519n},
      ],
      nextCursor: null,
    });
  });

  test('v1-trc20-first-page, with its corrupted account address replaced', async () => {
    const client = createClientWithReply(
      readSample('v1-trc20-first-page').replaceAll(
        'TM1zzNDZD2DPASbKcgdVoTYhfmYgtfwx9D',
        TEST_ADDRESS,
      ),
    );

    expect(
      await client.getTokenEventPage(TEST_ADDRESS, PAGE_QUERY),
    ).toMatchObject({
      rows: {length: 20},
      nextCursor: expect.any(String),
    });
  });
});
