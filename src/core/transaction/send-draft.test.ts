import {EMPTY_RECIPIENT_INPUT} from '@app/core/recipients/recipient-input';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  COUNTERPARTY_ADDRESS as address,
  USDT_CONTRACT_ADDRESS as contractAddress,
} from '@test/support/sample-addresses';

import {
  type SendDraft,
  applyPaymentRequest,
  getAmountText,
  selectToken,
} from './send-draft';

const TRX_DRAFT: SendDraft = {
  tokenId: 'TRX',
  recipient: EMPTY_RECIPIENT_INPUT,
  amount: '7',
  memo: 'typed',
  appliedRequest: null,
};

test('a bare address keeps what was typed', () => {
  expect(applyPaymentRequest(TRX_DRAFT, {address})).toEqual(TRX_DRAFT);
});

test('an amount without an asset clears the chosen asset', () => {
  const draft = applyPaymentRequest(TRX_DRAFT, {address, amountText: '100'});

  expect(draft).toMatchObject({tokenId: null, amount: '100'});
});

test('a contract replaces the asset and the typed amount', () => {
  const draft = applyPaymentRequest(TRX_DRAFT, {address, contractAddress});

  expect(draft).toMatchObject({tokenId: contractAddress, amount: ''});
});

test('confirming the same request again keeps later edits', () => {
  const request = {address, contractAddress, amountText: '100'};
  const edited = {...applyPaymentRequest(TRX_DRAFT, request), amount: '90'};

  expect(applyPaymentRequest(edited, request).amount).toBe('90');
});

test("another recipient does not inherit a request's amount and memo", () => {
  const request = {address, contractAddress, amountText: '100', memo: '4471'};
  const draft = applyPaymentRequest(TRX_DRAFT, request);

  expect(applyPaymentRequest(draft, {address: TEST_ADDRESS})).toMatchObject({
    amount: '',
    memo: '',
  });
});

test("requested base units are shown with the token's decimals", () => {
  expect(getAmountText({...TRX_DRAFT, amount: 99_996_738n}, 6)).toBe(
    '99.996738',
  );
});

test('choosing another token drops requested base units', () => {
  const draft = {...TRX_DRAFT, amount: 99_996_738n};

  expect(selectToken(draft, contractAddress).amount).toBe('');
});

test('choosing another token drops a typed amount', () => {
  expect(selectToken(TRX_DRAFT, contractAddress).amount).toBe('');
});

test('choosing the same token keeps a typed amount', () => {
  expect(selectToken(TRX_DRAFT, 'TRX').amount).toBe('7');
});

test('an amount requested in TRX does not become an amount of a token', () => {
  const request = {address, isNativeCoin: true, amountText: '100'} as const;
  const draft = applyPaymentRequest(TRX_DRAFT, request);

  expect(selectToken(draft, contractAddress).amount).toBe('');
});

test('an amount requested without an asset applies to the token that is chosen', () => {
  const draft = applyPaymentRequest(TRX_DRAFT, {address, amountText: '100'});

  expect(selectToken(draft, contractAddress).amount).toBe('100');
});
