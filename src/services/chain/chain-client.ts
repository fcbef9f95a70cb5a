import type {Account, Resource} from '@app/core/chain/account';
import type {BlockHeader} from '@app/core/chain/block';
import type {ChainParameters} from '@app/core/chain/chain-parameters';
import type {
  ContractCall,
  ContractCallResult,
} from '@app/core/chain/contract-call';
import type {Delegation} from '@app/core/chain/delegation';
import type {
  IndexedTransaction,
  InternalTransfer,
  TokenEvent,
} from '@app/core/chain/index-records';
import type {NetworkId} from '@app/core/chain/network';
import type {Representative} from '@app/core/chain/representative';
import type {AccountResources} from '@app/core/chain/resources';
import type {Token, TokenBalance} from '@app/core/tokens/token';
import type {Receipt} from '@app/core/transaction/receipt';

export interface RequestOptions {
  /** `high` is for the transaction path and `low` for background work. The default is `normal`. */
  priority?: 'high' | 'normal' | 'low';
  signal?: AbortSignal;
}

/** `full` has the latest state. `solidity` has the irreversible state, about a minute older. */
export type NodeType = 'full' | 'solidity';

/** Lists are ordered newest first. Both time bounds are inclusive. */
export interface PageQuery {
  /** At most 200. */
  limit: number;
  /** The `nextCursor` of the previous page of the same query. */
  cursor?: string;
  minTimeMs?: number;
  maxTimeMs?: number;
  /** Lists only the rows that the address sent. */
  isOutgoingOnly?: boolean;
}

export interface Page<Row> {
  rows: Row[];
  /** `null` on the last page. */
  nextCursor: string | null;
  /** Malformed rows that were left out. */
  skippedRowCount: number;
}

export type BroadcastResult =
  | {status: 'accepted'}
  /** A duplicate, a lost reply, or a refusal after one. The transaction may reach a block. */
  | {status: 'unknown'}
  /** No attempt of this call can reach a block. `message` is the node's untrusted text. */
  | {status: 'refused'; code: string; message: string};

/** A failed read rejects with `ChainError`. It never resolves a zero or an empty list instead. */
export interface ChainClient {
  readonly networkId: NetworkId;

  /** Resolves `null` for an address that was never activated. */
  getAccount(
    address: string,
    options?: RequestOptions,
  ): Promise<Account | null>;
  getAccountResources(
    address: string,
    options?: RequestOptions,
  ): Promise<AccountResources>;
  getChainParameters(options?: RequestOptions): Promise<ChainParameters>;
  getLatestBlock(
    node: NodeType,
    options?: RequestOptions,
  ): Promise<BlockHeader>;
  /** Rejects with `nodeBehind` when the full node is far behind. It makes a request only without a recent measurement. */
  verifyNodeLag(): Promise<void>;
  /** Throws `nodeBehind` when the last solid block that `getLatestBlock` read was far behind. */
  assertSolidBlockRecent(): void;
  getGenesisBlockId(options?: RequestOptions): Promise<string>;
  callContract(
    call: ContractCall,
    options?: RequestOptions,
  ): Promise<ContractCallResult>;
  /** Resolves `null` until the transaction is in a block of that node. */
  getReceipt(
    txId: string,
    node: NodeType,
    options?: RequestOptions,
  ): Promise<Receipt | null>;
  /** Never rejects, and has the highest priority. */
  broadcastTransaction(signedHex: string): Promise<BroadcastResult>;

  /** From the index. Includes the tokens of an address that was never activated. */
  getTokenBalances(
    address: string,
    options?: RequestOptions,
  ): Promise<TokenBalance[]>;
  /** From the index. Leaves out contracts with no valid TRC20 metadata. */
  getTokenMetadata(
    contractAddresses: readonly string[],
    options?: RequestOptions,
  ): Promise<Token[]>;
  getTransactionPage(
    address: string,
    query: PageQuery,
    options?: RequestOptions,
  ): Promise<Page<IndexedTransaction | InternalTransfer>>;
  getTokenEventPage(
    address: string,
    query: PageQuery & {contractAddress?: string},
    options?: RequestOptions,
  ): Promise<Page<TokenEvent>>;

  /** Ordered by votes, descending. */
  getRepresentatives(options?: RequestOptions): Promise<Representative[]>;
  /** The percentage of rewards that the representative keeps. */
  getCommissionPercent(
    address: string,
    options?: RequestOptions,
  ): Promise<number>;
  getRewardSun(address: string, options?: RequestOptions): Promise<bigint>;
  getDelegatableSun(
    address: string,
    resource: Resource,
    options?: RequestOptions,
  ): Promise<bigint>;
  getDelegationCounterparties(
    address: string,
    options?: RequestOptions,
  ): Promise<{recipientAddresses: string[]; ownerAddresses: string[]}>;
  getDelegations(
    ownerAddress: string,
    recipientAddress: string,
    options?: RequestOptions,
  ): Promise<Delegation[]>;
}
