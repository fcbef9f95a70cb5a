import type {Resource, Vote} from '@app/core/chain/account';
import type {Delegation} from '@app/core/chain/delegation';
import type {FakeClock} from '@dev/fakes/fake-clock';

import {
  type AccountState,
  type ResourcePool,
  createSingleKeyPermissions,
} from './account-state';
import {BlockSchedule} from './block-schedule';
import {ChainState, type NodeParameters} from './chain-state';
import type {ContractHandler} from './contract';
import {JST, USDD, USDT} from './default-tokens';
import {generateAddress} from './generated-values';
import {handleRequest} from './handle-request';
import {MULTICALL_ADDRESS, createMulticallHandler} from './multicall-contract';
import {createDefaultFaults} from './node-faults';
import {type NodeRequest, parseRequest} from './node-request';
import {type PastTransaction, createPastRecord} from './past-transaction';
import {replaceVotes} from './rewards';
import {TokenContract, type TokenOptions} from './token-contract';

const MAX_LOGGED_REQUEST_COUNT = 5000;
const FAUCET_ADDRESS = generateAddress('faucet');

interface FundingOptions {
  senderAddress?: string;
  /** The default is the solid block. */
  timeMs?: number;
}

/**
 * An in-memory TRON node and v1 index behind the signature of `fetch`. It
 * answers for any host. USDT, USDD, JST and Multicall3 exist from the start.
 * Every method that changes an account activates it, except `fundToken`.
 */
export class FakeNode {
  readonly blocks: BlockSchedule;
  /** For whatever the methods below do not cover. */
  readonly state: ChainState;
  faults = createDefaultFaults();
  /** The latest requests, oldest first, including those that failed. */
  requestLog: NodeRequest[] = [];

  constructor(private readonly clock: FakeClock) {
    this.blocks = new BlockSchedule(clock);
    this.state = new ChainState(this.blocks);
    [USDT, USDD, JST].forEach(token => this.addToken(token));
    this.registerContract(
      MULTICALL_ADDRESS,
      createMulticallHandler(this.state.contracts, () =>
        this.blocks.getHeadTimeMs(),
      ),
    );
  }

  fetch = (url: RequestInfo | URL, init: RequestInit = {}): Promise<Response> =>
    new Promise((resolve, reject) => {
      const {signal} = init;
      const rejectAsAborted = () =>
        reject(Object.assign(new Error('Aborted'), {name: 'AbortError'}));
      if (signal?.aborted) {
        rejectAsAborted();
        return;
      }
      signal?.addEventListener('abort', rejectAsAborted);
      const timeMs = this.clock.getTrueTimeMs();
      this.serveRequest(parseRequest(String(url), init, timeMs))
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', rejectAsAborted));
    });

  clearFaults(): void {
    this.faults = createDefaultFaults();
    this.blocks.headLagMs = 0;
  }

  clearRequestLog(): void {
    this.requestLog = [];
  }

  /** Adds TRX and its history row. Returns the txID. */
  fundTrx(
    address: string,
    amountSun: bigint,
    options: FundingOptions = {},
  ): string {
    this.state.activateAccount(address).balanceSun += amountSun;
    return this.addPastTransaction({
      timeMs: options.timeMs,
      operation: {
        type: 'transfer',
        ownerAddress: options.senderAddress ?? FAUCET_ADDRESS,
        recipientAddress: address,
        amountSun,
      },
    });
  }

  /** Adds tokens and their history row, and activates nothing. Returns the txID. */
  fundToken(
    address: string,
    contractAddress: string,
    amountBaseUnits: bigint,
    options: FundingOptions = {},
  ): string {
    this.getToken(contractAddress).addBalance(address, amountBaseUnits);
    return this.addPastTransaction({
      timeMs: options.timeMs,
      operation: {
        type: 'tokenTransfer',
        ownerAddress: options.senderAddress ?? FAUCET_ADDRESS,
        recipientAddress: address,
        contractAddress,
        amountBaseUnits,
      },
    });
  }

  /** Adds history rows and a receipt, and changes no balance. Returns the txID. */
  addPastTransaction(past: PastTransaction): string {
    const record = createPastRecord(this.state, past);
    this.state.index.addRecord(record);
    return record.txId;
  }

  getBalanceSun(address: string): bigint {
    return this.state.accounts.get(address)?.balanceSun ?? 0n;
  }

  getTokenBalance(address: string, contractAddress: string): bigint {
    return this.getToken(contractAddress).getBalance(address);
  }

  /** Overwrites fields such as `balanceSun`, `unstakes`, `allowanceSun` or the permissions. */
  updateAccount(address: string, fields: Partial<AccountState> = {}): void {
    Object.assign(this.state.activateAccount(address), fields);
  }

  /** Sets the stake that is not delegated. The balance does not change. */
  setStake(address: string, resource: Resource, amountSun: bigint): void {
    this.state.activateAccount(address).stakedSun[resource] = amountSun;
  }

  /** The usage recovers over the next 24 hours. */
  setUsage(address: string, pool: ResourcePool, amount: bigint): void {
    const timeMs = this.blocks.getHeadTimeMs();
    this.state.activateAccount(address).usage[pool] = {amount, timeMs};
  }

  /** Rewards accrue from the next maintenance. `state.representatives` has the addresses. */
  setVotes(address: string, votes: Vote[]): void {
    replaceVotes(this.state, this.state.activateAccount(address), votes);
  }

  /** The delegation is on top of the owner's undelegated stake. */
  addDelegation(delegation: Delegation): void {
    this.state.activateAccount(delegation.ownerAddress);
    this.state.activateAccount(delegation.recipientAddress);
    this.state.delegations.push(delegation);
  }

  /** Gives the owner and active permissions to `keyAddress` alone. */
  setControllingKey(address: string, keyAddress: string): void {
    this.updateAccount(address, createSingleKeyPermissions(keyAddress));
  }

  setParameters(parameters: Partial<NodeParameters>): void {
    Object.assign(this.state.parameters, parameters);
  }

  /** Deploys a TRC20 contract at `options.id`, replacing any that is there. */
  addToken(options: TokenOptions): TokenContract {
    const token = new TokenContract(options);
    this.state.tokens.set(options.id, token);
    this.registerContract(options.id, token.handleCall);
    return token;
  }

  /** Its `balances` and `blacklist` can be changed directly. */
  getToken(contractAddress: string): TokenContract {
    const token = this.state.tokens.get(contractAddress);
    if (token === undefined) {
      throw new Error(`contractAddress ${contractAddress} is not a token`);
    }
    return token;
  }

  /** Makes `address` a contract. Without `handler`, every call to it reverts. */
  registerContract(
    address: string,
    handler: ContractHandler = () => ({status: 'reverted'}),
  ): void {
    this.state.activateAccount(address);
    this.state.contracts.set(address, handler);
  }

  /** A request that the caller aborts during the latency still reaches the node. */
  private async serveRequest(request: NodeRequest): Promise<Response> {
    this.requestLog.push(request);
    if (this.requestLog.length > MAX_LOGGED_REQUEST_COUNT) {
      this.requestLog.shift();
    }
    const {latencyMs, interceptor} = this.faults;
    if (latencyMs > 0) {
      await new Promise(resolve => setTimeout(resolve, latencyMs));
    }
    const respond = () => {
      const response = handleRequest(this.state, this.faults, request);
      // The client measures a node's lag against this header.
      response.headers.set(
        'Date',
        new Date(this.clock.getTrueTimeMs()).toUTCString(),
      );
      return response;
    };
    return interceptor ? interceptor(request, respond) : respond();
  }
}
