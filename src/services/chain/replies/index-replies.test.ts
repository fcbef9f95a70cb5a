import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  INTERNAL_TRANSFER_ROW,
  ROW_TIME_MS,
  ROW_TX_ID,
  TOKEN_EVENT_ROW,
  TRANSFER_ROW,
  createTransactionRow,
} from '@test/support/index-rows';
import {
  COUNTERPARTY_ADDRESS,
  USDT_CONTRACT_ADDRESS,
} from '@test/support/sample-addresses';
import {createClientWithReply} from '@test/support/stub-chain-client';

function readTransactionRows(data: unknown[]) {
  return createClientWithReply({data}).getTransactionPage(TEST_ADDRESS, {
    limit: 200,
  });
}

describe('transaction rows', () => {
  const usdtWordHex = '41a614f803b6fd780986a42c78ec9c7f77e6ded13c'.padStart(
    64,
    '0',
  );

  test('malformed rows are counted and hide no other', async () => {
    const data = [
      null,
      {txID: 5},
      createTransactionRow('TransferContract', {amount: 1}),
      TRANSFER_ROW,
    ];

    expect(await readTransactionRows(data)).toMatchObject({
      rows: [{operation: {amountSun: 5n}}],
      skippedRowCount: 3,
    });
  });

  test('reads TRX that a contract paid', async () => {
    expect((await readTransactionRows([INTERNAL_TRANSFER_ROW])).rows).toEqual([
      {
        kind: 'internalTransfer',
        txId: ROW_TX_ID,
        internalId: INTERNAL_TRANSFER_ROW.internal_tx_id,
        blockTimeMs: ROW_TIME_MS,
        senderAddress: USDT_CONTRACT_ADDRESS,
        recipientAddress: TEST_ADDRESS,
        amountSun: 7n,
      },
    ]);
  });

  test.each([
    {rejected: true, call_value: {_: 7}},
    {call_value: {1002000: 7}},
    {note: 'delegateResourceOfEnergy', call_value: {_: 7}},
  ])('ignores the internal row %j', async data => {
    expect(
      await readTransactionRows([{...INTERNAL_TRANSFER_ROW, data}]),
    ).toMatchObject({rows: [], skippedRowCount: 0});
  });

  test.each<[string, object, object]>([
    [
      'an approval',
      {data: `095ea7b3${usdtWordHex}${'f'.repeat(64)}`},
      {
        type: 'approval',
        spenderAddress: USDT_CONTRACT_ADDRESS,
        amountBaseUnits: 2n ** 256n - 1n,
      },
    ],
    ['a truncated transfer', {data: 'a9059cbb00'}, {type: 'contractCall'}],
    [
      'a transfer that also pays TRX',
      {data: `a9059cbb${usdtWordHex}${'0'.repeat(64)}`, call_value: 9},
      {type: 'contractCall', callValueSun: 9n},
    ],
  ])('decodes %s', async (_name, value, operation) => {
    const row = createTransactionRow('TriggerSmartContract', {
      contract_address: COUNTERPARTY_ADDRESS,
      ...value,
    });

    expect((await readTransactionRows([row])).rows).toMatchObject([
      {operation},
    ]);
  });

  test('keeps a row of an unknown type', async () => {
    expect(
      (await readTransactionRows([createTransactionRow('FutureContract', {})]))
        .rows,
    ).toMatchObject([
      {operation: {type: 'other', contractType: 'FutureContract'}},
    ]);
  });

  test('a lock with no period lasts 3 days', async () => {
    const row = createTransactionRow('DelegateResourceContract', {
      receiver_address: COUNTERPARTY_ADDRESS,
      balance: 1,
      lock: true,
    });

    expect((await readTransactionRows([row])).rows).toMatchObject([
      {operation: {lockPeriodBlocks: 3 * 28_800}},
    ]);
  });

  test('a binary memo is left out, and its transfer stays', async () => {
    const row = createTransactionRow(
      'TransferContract',
      {to_address: COUNTERPARTY_ADDRESS, amount: 1},
      'fffe',
    );

    expect((await readTransactionRows([row])).rows).toMatchObject([
      {operation: {type: 'transfer', memo: undefined}},
    ]);
  });
});

test('an Approval event is not a transfer', async () => {
  const client = createClientWithReply({
    data: [TOKEN_EVENT_ROW, {...TOKEN_EVENT_ROW, type: 'Approval'}],
  });

  const {rows} = await client.getTokenEventPage(TEST_ADDRESS, {limit: 200});

  expect(rows.map(({kind}) => kind)).toEqual([
    'tokenTransfer',
    'tokenApproval',
  ]);
});
