import {isValidAddress} from '@app/core/address';

import {
  formatAccount,
  formatDelegatableAmount,
  formatDelegationIndex,
  formatDelegations,
  formatResources,
} from './account-replies';
import type {ChainState} from './chain-state';
import {formatDryRun, formatReceipt} from './execution-replies';
import {omitDefaults} from './json-reply';
import {convertAddressToHex} from './node-operation';
import {type NodeRequest, readParameter} from './node-request';
import {PRODUCER_COUNT} from './representatives';
import {getRewardSun} from './rewards';

const DEFAULT_COMMISSION_PERCENT = 20;

type Endpoint = (state: ChainState, request: NodeRequest) => object;

function isVisible(request: NodeRequest): boolean {
  return readParameter(request, 'visible') === 'true';
}

/** Only the Base58 form, with `visible: true`, is supported. */
function readAddress(request: NodeRequest, name: string): string {
  const address = readParameter(request, name);
  if (!isVisible(request) || !isValidAddress(address)) {
    throw new Error(`invalid address for field: ${name}`);
  }
  return address;
}

/** Only blocks and receipts lag on the solidity node; its accounts are the full node's. */
function getLatestNumber({blocks}: ChainState, request: NodeRequest): number {
  return request.path.startsWith('/walletsolidity/')
    ? blocks.getSolidNumber()
    : blocks.getHeadNumber();
}

/** The reads under `/wallet/` and `/walletsolidity/`, by name. */
export const WALLET_ENDPOINTS: Record<string, Endpoint> = {
  getaccount(state, request) {
    const account = state.accounts.get(readAddress(request, 'address'));
    return account ? formatAccount(state, account) : {};
  },

  getaccountresource(state, request) {
    const account = state.accounts.get(readAddress(request, 'address'));
    return account ? formatResources(state, account) : {};
  },

  getblock(state, request) {
    const latestNumber = getLatestNumber(state, request);
    const number = Number(readParameter(request, 'id_or_num') || latestNumber);
    if (number > latestNumber) {
      return {};
    }
    const {id, timeMs} = state.blocks.getBlock(number);
    const raw = omitDefaults({timestamp: timeMs, number});
    return {blockID: id, block_header: {raw_data: raw}};
  },

  getBrokerage(state, request) {
    const address = readAddress(request, 'address');
    const representative = state.representatives.find(
      row => row.address === address,
    );
    return {
      brokerage:
        representative?.commissionPercent ?? DEFAULT_COMMISSION_PERCENT,
    };
  },

  getcandelegatedmaxsize(state, request) {
    const account = state.accounts.get(readAddress(request, 'owner_address'));
    const resource =
      readParameter(request, 'type') === '1' ? 'energy' : 'bandwidth';
    return account ? formatDelegatableAmount(state, account, resource) : {};
  },

  getchainparameters: state => ({
    chainParameter: Object.entries(state.parameters).map(([key, value]) =>
      omitDefaults({key, value}),
    ),
  }),

  getdelegatedresourceaccountindexv2: (state, request) =>
    formatDelegationIndex(state, readAddress(request, 'value')),

  getdelegatedresourcev2: (state, request) =>
    formatDelegations(
      state,
      readAddress(request, 'fromAddress'),
      readAddress(request, 'toAddress'),
    ),

  getReward(state, request) {
    const account = state.accounts.get(readAddress(request, 'address'));
    return {reward: account ? getRewardSun(state, account) : 0};
  },

  gettransactioninfobyid(state, request) {
    const record = state.index.records.get(readParameter(request, 'value'));
    return record && record.blockNumber <= getLatestNumber(state, request)
      ? formatReceipt(state.blocks, record)
      : {};
  },

  listwitnesses(state, request) {
    // java-tron reads this endpoint's `visible` only from the URL.
    const isBase58 = request.method === 'GET' && isVisible(request);
    const witnesses = state.representatives.map((row, index) =>
      omitDefaults({
        address: isBase58 ? row.address : convertAddressToHex(row.address),
        voteCount: row.voteCount,
        url: row.url,
        isJobs: index < PRODUCER_COUNT,
      }),
    );
    // A real node does not rank this list.
    return {witnesses: witnesses.reverse()};
  },

  triggerconstantcontract(state, request) {
    const callerAddress = readAddress(request, 'owner_address');
    const handleCall = state.contracts.get(
      readAddress(request, 'contract_address'),
    );
    return formatDryRun(
      handleCall?.(readParameter(request, 'data'), callerAddress),
      state.blocks.getHeadTimeMs(),
      request.timeMs,
    );
  },
};
