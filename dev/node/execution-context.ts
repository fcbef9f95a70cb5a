import type {AccountState} from './account-state';
import type {ChainState} from './chain-state';
import type {Execution} from './transaction-index';

/**
 * `owner` is a copy, which replaces the sender's account only if nothing
 * throws. An operation validates before it changes anything else in `state`.
 */
export interface ExecutionContext {
  state: ChainState;
  owner: AccountState;
  execution: Execution;
}

export function burnTrx(
  {owner, execution}: ExecutionContext,
  amountSun: bigint,
): void {
  owner.balanceSun -= amountSun;
  execution.feeSun += amountSun;
}
