import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {createAccount} from '@test/support/account-fixtures';
import {createUsdtTransfer} from '@test/support/transaction-harness';

import {type RecipientFacts, checkRecipient} from './recipient-check';

const {landlord, landlordLookalike} = DEMO_ADDRESSES;

const ACCOUNT = createAccount({address: landlord});
const FAILED_FACT = {value: undefined, hasFailed: true};

function createFact<Value>(value: Value) {
  return {value, hasFailed: false};
}

const ORDINARY_FACTS: RecipientFacts = {
  labeledAddresses: new Map(),
  paymentCounts: new Map([[landlord, 4]]),
  isHistoryComplete: createFact(true),
  account: createFact(ACCOUNT),
  tokenBalance: createFact(1n),
  blacklist: createFact('notListed'),
};

function checkPayment(
  facts: Partial<RecipientFacts>,
  recipientAddress = landlord,
) {
  return checkRecipient(createUsdtTransfer({recipientAddress}), {
    ...ORDINARY_FACTS,
    ...facts,
  });
}

test('an ordinary payment has only its payment count', () => {
  expect(checkPayment({})).toEqual({
    warnings: [],
    relation: {code: 'paidBefore', paymentCount: 4},
    notes: [],
    failedChecks: [],
    isPending: false,
  });
});

test.each([
  {count: 0, history: createFact(true), expectedCode: 'firstPayment'},
  {count: 0, history: createFact(false), expectedCode: 'noRecentPayment'},
  {count: 0, history: FAILED_FACT, expectedCode: undefined},
  {count: 2, history: createFact(false), expectedCode: 'paidAtLeast'},
  {count: 2, history: FAILED_FACT, expectedCode: 'paidAtLeast'},
])(
  '$count payments with isHistoryComplete $history.value is $expectedCode',
  ({count, history, expectedCode}) => {
    const {relation} = checkPayment({
      paymentCounts: new Map([[landlord, count]]),
      isHistoryComplete: history,
    });

    expect(relation?.code).toBe(expectedCode);
  },
);

test('recognizes an own address', () => {
  const entry = {kind: 'own', address: landlord, label: 'Savings'} as const;

  expect(
    checkPayment({labeledAddresses: new Map([[landlord, entry]])}).relation,
  ).toEqual({code: 'ownAddress'});
});

test('notes a recipient that is not activated', () => {
  expect(checkPayment({account: createFact(null)}).notes).toEqual([
    'notActivated',
  ]);
});

test('notes a recipient that holds none of the token', () => {
  expect(checkPayment({tokenBalance: createFact(0n)}).notes).toEqual([
    'holdsNoToken',
  ]);
});

test('fault 20: warns about a lookalike of a past recipient', () => {
  expect(checkPayment({}, landlordLookalike).warnings).toEqual([
    {code: 'lookalike', imitated: {kind: 'pastRecipient', address: landlord}},
  ]);
});

test('fault 23: warns about a contract', () => {
  const account = createFact({...ACCOUNT, isContract: true});

  expect(checkPayment({account}).warnings).toEqual([{code: 'contract'}]);
});

test('fault 23: warns about the burn address without its account', () => {
  expect(
    checkPayment({account: FAILED_FACT}, 'T9yD14Nj9j7xAB4dbGeiX9h8unkKHxuWwb')
      .warnings,
  ).toEqual([{code: 'burnAddress'}]);
});

test('lists each check that could not run', () => {
  const check = checkPayment({
    isHistoryComplete: FAILED_FACT,
    account: FAILED_FACT,
    tokenBalance: FAILED_FACT,
    blacklist: FAILED_FACT,
  });

  expect(check).toMatchObject({
    failedChecks: ['history', 'account', 'tokenBalance', 'blacklist'],
    notes: [],
    isPending: false,
  });
});

test('is pending until every fact has a value or a failure', () => {
  expect(checkPayment({blacklist: createFact(undefined)}).isPending).toBe(true);
});

test('a delegation is checked for lookalikes', () => {
  const {warnings} = checkRecipient(
    {
      type: 'delegate',
      ownerAddress: DEMO_ADDRESSES.everyday,
      recipientAddress: landlordLookalike,
      resource: 'energy',
      amountSun: 1_000_000n,
      lockPeriodBlocks: null,
    },
    {...ORDINARY_FACTS, tokenBalance: null, blacklist: null},
  );

  expect(warnings).toMatchObject([{code: 'lookalike'}]);
});
