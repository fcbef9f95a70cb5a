import {BURN_ADDRESS} from '@app/core/address';
import type {Account} from '@app/core/chain/account';
import type {IntentOf} from '@app/core/transaction/intent';

import {
  type KnownAddress,
  type KnownAddresses,
  findImitatedAddress,
} from './lookalike';

export type RecipientIntent = IntentOf<
  'transfer' | 'tokenTransfer' | 'delegate'
>;

/** `value` is `undefined` until a request succeeds, and stays set when a later one fails. */
export interface FetchedFact<Value> {
  value: Value | undefined;
  hasFailed: boolean;
}

export type BlacklistStatus = 'senderListed' | 'recipientListed' | 'notListed';

export interface RecipientFacts extends KnownAddresses {
  /** Whether `paymentCounts` covers every payment of the sender. */
  isHistoryComplete: FetchedFact<boolean>;
  account: FetchedFact<Account | null>;
  /** `null` unless the intent is a token transfer. */
  tokenBalance: FetchedFact<bigint> | null;
  /** `null` unless the intent is a USDT transfer. `validateIntent` blocks a listed party. */
  blacklist: FetchedFact<BlacklistStatus> | null;
}

/** Needs an acknowledgement. */
export type RecipientWarning =
  | {code: 'lookalike'; imitated: KnownAddress}
  | {code: 'burnAddress' | 'contract'};

export type RecipientRelation =
  | {code: 'paidBefore' | 'paidAtLeast'; paymentCount: number}
  | {code: 'ownAddress' | 'firstPayment' | 'noRecentPayment'};

export type RecipientNote = 'notActivated' | 'holdsNoToken';

export type CheckName = 'history' | 'account' | 'tokenBalance' | 'blacklist';

export interface RecipientCheck {
  warnings: RecipientWarning[];
  /** `null` when it is unknown, and for a delegation. */
  relation: RecipientRelation | null;
  notes: RecipientNote[];
  failedChecks: CheckName[];
  /** True while a check has neither a result nor a failure. */
  isPending: boolean;
}

function listWarnings(address: string, facts: RecipientFacts) {
  const warnings: RecipientWarning[] = [];
  const imitated = findImitatedAddress(address, facts);
  if (imitated) {
    warnings.push({code: 'lookalike', imitated});
  }
  if (address === BURN_ADDRESS) {
    warnings.push({code: 'burnAddress'});
  } else if (facts.account.value?.isContract) {
    warnings.push({code: 'contract'});
  }
  return warnings;
}

function findRelation(
  address: string,
  facts: RecipientFacts,
): RecipientRelation | null {
  if (facts.labeledAddresses.get(address)?.kind === 'own') {
    return {code: 'ownAddress'};
  }
  const {value, hasFailed} = facts.isHistoryComplete;
  const paymentCount = facts.paymentCounts.get(address) ?? 0;
  if (paymentCount > 0) {
    const isExact = value === true && !hasFailed;
    return {code: isExact ? 'paidBefore' : 'paidAtLeast', paymentCount};
  }
  if (value === undefined || hasFailed) {
    return null;
  }
  return {code: value ? 'firstPayment' : 'noRecentPayment'};
}

function listNotes({account, tokenBalance}: RecipientFacts) {
  const notes: RecipientNote[] = [];
  if (account.value === null) {
    notes.push('notActivated');
  }
  if (tokenBalance?.value === 0n) {
    notes.push('holdsNoToken');
  }
  return notes;
}

/** What the review says about a recipient. A missing fact is pending or failed, never passed. */
export function checkRecipient(
  {type, recipientAddress}: RecipientIntent,
  facts: RecipientFacts,
): RecipientCheck {
  const checks: Array<[CheckName, FetchedFact<unknown> | null]> = [
    ['history', facts.isHistoryComplete],
    ['account', facts.account],
    ['tokenBalance', facts.tokenBalance],
    ['blacklist', facts.blacklist],
  ];
  const isDelegation = type === 'delegate';
  return {
    warnings: listWarnings(recipientAddress, facts),
    relation: isDelegation ? null : findRelation(recipientAddress, facts),
    notes:
      isDelegation || recipientAddress === BURN_ADDRESS ? [] : listNotes(facts),
    failedChecks: checks
      .filter(([, fact]) => fact?.hasFailed)
      .map(([name]) => name),
    isPending: checks.some(
      ([, fact]) =>
        fact !== null && fact.value === undefined && !fact.hasFailed,
    ),
  };
}
