import {formatPlainAmount} from '@app/core/amount-format';
import type {PaymentRequest} from '@app/core/payment-request';
import type {RecipientInput} from '@app/core/recipients/recipient-input';
import {TRX} from '@app/core/tokens/token';

import type {PaymentIntent} from './payment';

/** What the user has entered so far in the Send flow. */
export interface SendDraft {
  tokenId: string | null;
  recipient: RecipientInput;
  /** Keypad text, or a request's base units, which need the token's decimals to be shown. */
  amount: string | bigint;
  memo: string;
  /** The request that supplied the asset, amount or memo. */
  appliedRequest: PaymentRequest | null;
}

export function getRequestedTokenId(request: PaymentRequest): string | null {
  return request.isNativeCoin ? TRX.id : (request.contractAddress ?? null);
}

/** False for a request that is only an address. */
export function hasPaymentDetails(request: PaymentRequest): boolean {
  return (
    getRequestedTokenId(request) !== null ||
    request.amountText !== undefined ||
    request.memo !== undefined
  );
}

/**
 * Fills the draft from the confirmed recipient. `tokenId` becomes `null` when
 * the request has an amount but no asset, so that the user is asked for one.
 */
export function applyPaymentRequest(
  draft: SendDraft,
  request: PaymentRequest,
): SendDraft {
  const {appliedRequest} = draft;
  if (request === appliedRequest) {
    return draft;
  }
  if (!hasPaymentDetails(request)) {
    // One recipient's amount and memo must not carry over to another.
    return appliedRequest && appliedRequest.address !== request.address
      ? {...draft, amount: '', memo: '', appliedRequest: null}
      : draft;
  }
  const defaultTokenId = request.amountText ? null : draft.tokenId;
  return {
    ...draft,
    tokenId: getRequestedTokenId(request) ?? defaultTokenId,
    amount: request.amountBaseUnits ?? request.amountText ?? '',
    memo: request.memo ?? '',
    appliedRequest: request,
  };
}

/** An amount belongs to its token, so it is cleared, unless a request gave it without naming one. */
export function selectToken(draft: SendDraft, tokenId: string): SendDraft {
  const request = draft.appliedRequest;
  const isAmountForAnyToken =
    request?.amountText === draft.amount &&
    getRequestedTokenId(request) === null;
  const isAmountValid = isAmountForAnyToken || tokenId === draft.tokenId;
  return {...draft, tokenId, amount: isAmountValid ? draft.amount : ''};
}

export function getAmountText({amount}: SendDraft, decimals: number): string {
  return typeof amount === 'bigint'
    ? formatPlainAmount(amount, decimals)
    : amount;
}

export interface PaymentFields {
  ownerAddress: string;
  recipientAddress: string;
  tokenId: string;
  amountBaseUnits: bigint;
  /** Empty for no memo. */
  memo: string;
}

export function createPaymentIntent({
  tokenId,
  amountBaseUnits,
  memo,
  ...addresses
}: PaymentFields): PaymentIntent {
  const sharedFields = {...addresses, memo: memo || undefined};
  return tokenId === TRX.id
    ? {type: 'transfer', ...sharedFields, amountSun: amountBaseUnits}
    : {
        type: 'tokenTransfer',
        ...sharedFields,
        contractAddress: tokenId,
        amountBaseUnits,
      };
}
