import type {Account} from '@app/core/chain/account';
import type {ChainParameters} from '@app/core/chain/chain-parameters';
import type {ContractCallResult} from '@app/core/chain/contract-call';
import type {Delegation} from '@app/core/chain/delegation';
import type {AccountResources} from '@app/core/chain/resources';
import type {BlacklistStatus} from '@app/core/recipients/recipient-check';

import type {IntentOf, TransactionIntent} from './intent';

/** Facts that only some intent types need. Each comment names those types. */
export interface OperationFacts {
  /** transfer, delegate. `null` if the recipient was never activated. */
  recipientAccount: Account | null;
  /** tokenTransfer */
  dryRun: ContractCallResult;
  /** tokenTransfer. `null` if the contract did not answer `balanceOf`. */
  tokenBalanceBaseUnits: bigint | null;
  /** tokenTransfer of USDT, once the recipient check has it. */
  blacklistStatus: BlacklistStatus;
  /** unstake, cancelUnstakes, withdraw, delegate, undelegate, claim */
  headTimeMs: number;
  /** delegate */
  delegatableSun: bigint;
  /** delegate, undelegate: those from the owner to the recipient. */
  delegations: readonly Delegation[];
  /** vote */
  representativeAddresses: readonly string[];
  /** claim */
  rewardSun: bigint;
}

/** The chain state that an intent's fee and validity depend on. */
export interface TransactionFacts extends Partial<OperationFacts> {
  parameters: ChainParameters;
  /** `null` if the sender was never activated. */
  account: Account | null;
  resources: AccountResources;
}

/** Throws when the fact was not fetched, so that it is never read as zero or empty. */
export function getFact<Name extends keyof OperationFacts>(
  facts: Partial<OperationFacts>,
  name: Name,
): OperationFacts[Name] {
  const fact: OperationFacts[Name] | undefined = facts[name];
  if (fact === undefined) {
    throw new Error(`facts.${name} is undefined`);
  }
  return fact;
}

export function getBalanceSun(facts: TransactionFacts): bigint {
  return facts.account?.balanceSun ?? 0n;
}

export function needsRecipientAccount(
  intent: TransactionIntent,
): intent is IntentOf<'transfer' | 'delegate'> {
  return intent.type === 'transfer' || intent.type === 'delegate';
}
