import {isValidAddress} from '@app/core/address';

import {formatAccount} from './account-replies';
import type {ChainState} from './chain-state';
import {formatTokenRow, formatTransactionRow} from './index-rows';
import {createJsonResponse} from './json-reply';
import {convertAddressToHex} from './node-operation';
import {type NodeRequest, readParameter} from './node-request';
import type {TransactionRecord} from './transaction-index';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 200;
const MAX_CONTRACT_COUNT = 20;
const ACCOUNT_PATH_PATTERN = /^\/v1\/accounts\/([^/]+)(.*)$/;

interface IndexPage {
  data: object[];
  fingerprint?: string;
}

class IndexError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

/**
 * Pages `allRows` newest first. A fingerprint is the index of the next row
 * in `allRows`, so rows that arrive between two pages do not shift them.
 */
function selectPage<Row extends {record: TransactionRecord}>(
  {blocks}: ChainState,
  request: NodeRequest,
  allRows: Row[],
  matchesQuery: (row: Row) => boolean,
): {rows: Row[]; fingerprint?: string} {
  const limit = Number(readParameter(request, 'limit') || DEFAULT_PAGE_SIZE);
  if (limit > MAX_PAGE_SIZE) {
    throw new IndexError(400, `limit ${limit} exceeds ${MAX_PAGE_SIZE}`);
  }
  const minTimeMs = Number(readParameter(request, 'min_timestamp'));
  const maxTimeMs = Math.min(
    Number(readParameter(request, 'max_timestamp') || Infinity),
    blocks.getHeadTimeMs(),
  );
  const rows = allRows
    .filter(row => {
      const timeMs = blocks.getBlockTimeMs(row.record.blockNumber);
      return timeMs >= minTimeMs && timeMs <= maxTimeMs && matchesQuery(row);
    })
    .sort(
      (first, second) => first.record.blockNumber - second.record.blockNumber,
    )
    .reverse();

  const fingerprint = readParameter(request, 'fingerprint');
  const start = fingerprint ? rows.indexOf(allRows[Number(fingerprint)]!) : 0;
  if (start < 0) {
    throw new IndexError(400, `fingerprint ${fingerprint} is invalid`);
  }
  const nextRow = rows[start + limit];
  return {
    rows: rows.slice(start, start + limit),
    fingerprint: nextRow && String(allRows.indexOf(nextRow)),
  };
}

function isOutgoingOnly(request: NodeRequest): boolean {
  return readParameter(request, 'only_from') === 'true';
}

function listTransactions(
  state: ChainState,
  request: NodeRequest,
  address: string,
): IndexPage {
  const {rows, fingerprint} = selectPage(
    state,
    request,
    state.index.transactionRows.get(address) ?? [],
    ({record, payment}) =>
      !isOutgoingOnly(request) ||
      (payment?.senderAddress ?? record.operation.ownerAddress) === address,
  );
  return {data: rows.map(row => formatTransactionRow(state, row)), fingerprint};
}

function listTokenEvents(
  state: ChainState,
  request: NodeRequest,
  address: string,
): IndexPage {
  const contractAddress = readParameter(request, 'contract_address');
  const {rows, fingerprint} = selectPage(
    state,
    request,
    state.index.tokenRows.get(address) ?? [],
    ({log}) =>
      (!isOutgoingOnly(request) || log.senderAddress === address) &&
      (contractAddress === '' || log.contractAddress === contractAddress),
  );
  return {data: rows.map(row => formatTokenRow(state, row)), fingerprint};
}

function listTokenBalances(state: ChainState, address: string): object[] {
  return [...state.tokens.values()]
    .filter(token => token.getBalance(address) > 0n)
    .map(token => ({[token.options.id]: token.getBalance(address).toString()}));
}

/** An address that was never activated has no row, even if it holds tokens. */
function listAccounts(state: ChainState, address: string): object[] {
  const account = state.accounts.get(address);
  if (account === undefined) {
    return [];
  }
  return [
    {
      ...formatAccount(state, account),
      address: convertAddressToHex(address),
      trc20: listTokenBalances(state, address),
    },
  ];
}

function listTokenMetadata(state: ChainState, request: NodeRequest): object[] {
  const addresses = readParameter(request, 'contract_list').split(',');
  if (addresses.length > MAX_CONTRACT_COUNT) {
    throw new IndexError(400, `contract_list exceeds ${MAX_CONTRACT_COUNT}`);
  }
  return addresses
    .flatMap(address => state.tokens.get(address) ?? [])
    .map(token => ({
      contract_address: token.options.id,
      name: token.options.name,
      symbol: token.options.symbol,
      decimals: String(token.options.decimals),
      total_supply: token.getTotalSupply().toString(),
      type: 'trc20',
    }));
}

function readPage(state: ChainState, request: NodeRequest): IndexPage {
  if (request.path === '/v1/trc20/info') {
    return {data: listTokenMetadata(state, request)};
  }
  const [, address = '', listPath] =
    ACCOUNT_PATH_PATTERN.exec(request.path) ?? [];
  if (listPath !== undefined && !isValidAddress(address)) {
    throw new IndexError(400, 'A valid account address is required.');
  }
  switch (listPath) {
    case '':
      return {data: listAccounts(state, address)};
    case '/trc20/balance':
      return {data: listTokenBalances(state, address)};
    case '/transactions':
      return listTransactions(state, request, address);
    case '/transactions/trc20':
      return listTokenEvents(state, request, address);
    default:
      throw new IndexError(404, 'Not Found');
  }
}

/** Answers a request under `/v1/`. */
export function handleIndexRequest(
  state: ChainState,
  request: NodeRequest,
): Response {
  try {
    const {data, fingerprint} = readPage(state, request);
    const meta = {at: request.timeMs, page_size: data.length, fingerprint};
    return createJsonResponse({data, success: true, meta});
  } catch (error) {
    if (error instanceof IndexError) {
      const {message, statusCode} = error;
      const body = {success: false, error: message, statusCode};
      return createJsonResponse(body, statusCode);
    }
    throw error;
  }
}
