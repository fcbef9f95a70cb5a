// Synthetic rows in the shapes that the TronGrid index documents.
import {TEST_ADDRESS} from '@dev/test-credentials';

import {COUNTERPARTY_ADDRESS, USDT_CONTRACT_ADDRESS} from './sample-addresses';

export const ROW_TX_ID = 'ab'.repeat(32);
export const ROW_TIME_MS = 1_757_590_707_000;

export function createTransactionRow(
  type: string,
  value: object,
  memoHex?: string,
) {
  return {
    txID: ROW_TX_ID,
    block_timestamp: ROW_TIME_MS,
    ret: [{contractRet: 'SUCCESS', fee: 0}],
    raw_data: {
      data: memoHex,
      contract: [
        {type, parameter: {value: {owner_address: TEST_ADDRESS, ...value}}},
      ],
    },
  };
}

export const TRANSFER_ROW = createTransactionRow('TransferContract', {
  to_address: COUNTERPARTY_ADDRESS,
  amount: 5,
});

export const INTERNAL_TRANSFER_ROW = {
  internal_tx_id: 'cd'.repeat(32),
  tx_id: ROW_TX_ID,
  block_timestamp: ROW_TIME_MS,
  from_address: '41a614f803b6fd780986a42c78ec9c7f77e6ded13c',
  to_address: TEST_ADDRESS,
  data: {note: 'call', rejected: false, call_value: {_: 7}},
};

export const TOKEN_EVENT_ROW = {
  transaction_id: ROW_TX_ID,
  block_timestamp: ROW_TIME_MS,
  type: 'Transfer',
  token_info: {
    address: USDT_CONTRACT_ADDRESS,
    symbol: 'USDT',
    name: 'Tether USD',
    decimals: 6,
  },
  from: COUNTERPARTY_ADDRESS,
  to: TEST_ADDRESS,
  value: '10000',
};
