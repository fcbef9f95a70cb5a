import type * as v from 'valibot';

import {ChainError} from '@app/core/chain/chain-error';
import type {TokenBalance} from '@app/core/tokens/token';
import type {Clock} from '@app/services/device/clock';

import {AccountRollbackDetector} from './account-rollback-detector';
import type {
  ChainClient,
  Page,
  PageQuery,
  RequestOptions,
} from './chain-client';
import type {HttpReply, HttpTransport} from './http-transport';
import {type NetworkConfig, getApiKey} from './network-config';
import {createNextCursor, getFingerprint} from './page-cursor';
import {parseValidElements} from './replies/fields';
import {
  createIndexAccountReplySchema,
  listReplySchema,
  tokenBalanceRowSchema,
  tokenEventRowSchema,
  tokenInfoRowSchema,
  transactionRowSchema,
} from './replies/index-replies';

const MAX_PAGE_SIZE = 200;
const MAX_BALANCE_PAGE_COUNT = 50;
/** The index describes at most 20 contracts in one request. */
export const MAX_METADATA_BATCH_SIZE = 20;

type QueryParameters = Record<string, string | number | boolean | undefined>;

type IndexReader = Pick<
  ChainClient,
  | 'getTokenBalances'
  | 'getTokenMetadata'
  | 'getTransactionPage'
  | 'getTokenEventPage'
>;

function formatQueryString(parameters: QueryParameters): string {
  return Object.entries(parameters)
    .flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .join('&');
}

function getHistoryParameters(query: PageQuery): QueryParameters {
  return {
    limit: query.limit,
    order_by: 'block_timestamp,desc',
    min_timestamp: query.minTimeMs,
    max_timestamp: query.maxTimeMs,
    only_from: query.isOutgoingOnly || undefined,
  };
}

/** The part of `ChainClient` that the `/v1` index serves. */
export function createIndexReader(
  config: NetworkConfig,
  transport: HttpTransport,
  clock: Clock,
): IndexReader {
  const rollbackDetector = new AccountRollbackDetector(clock);

  function readIndex<Value>(
    path: string,
    schema: v.GenericSchema<unknown, Value>,
    options?: RequestOptions,
  ): Promise<HttpReply<Value>> {
    const url = `${config.indexUrl}/v1/${path}`;
    const request = {url, apiKey: getApiKey(config, url), schema};
    return transport.sendWithRetry(request, options);
  }

  /** `rowSchema` outputs `null` for a valid row that the wallet ignores. */
  async function readPage<Row>(
    list: {
      path: string;
      parameters: QueryParameters;
      cursor?: string;
      rowSchema: v.GenericSchema<unknown, Row | null>;
    },
    options?: RequestOptions,
  ): Promise<Page<Row>> {
    const {path, parameters, cursor, rowSchema} = list;
    const fingerprint = cursor && getFingerprint(cursor);
    const reply = await readIndex(
      `${path}?${formatQueryString({...parameters, fingerprint})}`,
      listReplySchema,
      options,
    );
    const {data, meta} = reply.value;
    const validRows = parseValidElements(data, rowSchema);
    return {
      rows: validRows.filter(row => row !== null),
      nextCursor: meta.fingerprint
        ? createNextCursor(cursor, meta.fingerprint)
        : null,
      skippedRowCount: data.length - validRows.length,
    };
  }

  async function readUnactivatedBalances(
    address: string,
    options?: RequestOptions,
  ): Promise<TokenBalance[]> {
    const balances: TokenBalance[] = [];
    let cursor: string | undefined;
    for (let pageCount = 0; pageCount < MAX_BALANCE_PAGE_COUNT; pageCount++) {
      const page = await readPage(
        {
          path: `accounts/${address}/trc20/balance`,
          parameters: {limit: MAX_PAGE_SIZE},
          cursor,
          rowSchema: tokenBalanceRowSchema,
        },
        options,
      );
      balances.push(...page.rows);
      if (page.nextCursor === null) {
        return balances;
      }
      cursor = page.nextCursor;
    }
    throw new ChainError(
      'invalidReply',
      `token balance list has more than ${MAX_BALANCE_PAGE_COUNT} pages`,
    );
  }

  async function readMetadataBatch(
    contractAddresses: readonly string[],
    options?: RequestOptions,
  ) {
    const {value} = await readIndex(
      `trc20/info?contract_list=${contractAddresses.join(',')}`,
      listReplySchema,
      options,
    );
    return parseValidElements(value.data, tokenInfoRowSchema).filter(token =>
      contractAddresses.includes(token.id),
    );
  }

  return {
    async getTokenBalances(address, options) {
      const reply = await readIndex(
        `accounts/${address}`,
        createIndexAccountReplySchema(address),
        options,
      );
      rollbackDetector.checkReply(address, reply);
      return reply.value?.balances ?? readUnactivatedBalances(address, options);
    },

    async getTokenMetadata(contractAddresses, options) {
      const batchCount = Math.ceil(
        contractAddresses.length / MAX_METADATA_BATCH_SIZE,
      );
      const batches = Array.from({length: batchCount}, (_, index) =>
        contractAddresses.slice(
          index * MAX_METADATA_BATCH_SIZE,
          (index + 1) * MAX_METADATA_BATCH_SIZE,
        ),
      );
      const tokenLists = await Promise.all(
        batches.map(batch => readMetadataBatch(batch, options)),
      );
      return tokenLists.flat();
    },

    getTransactionPage: (address, query, options) =>
      readPage(
        {
          path: `accounts/${address}/transactions`,
          parameters: {...getHistoryParameters(query), search_internal: true},
          cursor: query.cursor,
          rowSchema: transactionRowSchema,
        },
        options,
      ),

    getTokenEventPage: (address, query, options) =>
      readPage(
        {
          path: `accounts/${address}/transactions/trc20`,
          parameters: {
            ...getHistoryParameters(query),
            contract_address: query.contractAddress,
          },
          cursor: query.cursor,
          rowSchema: tokenEventRowSchema,
        },
        options,
      ),
  };
}
