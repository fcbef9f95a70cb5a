import {
  type PaymentRequest,
  type PaymentRequestError,
  parsePaymentRequest,
} from '@app/core/payment-request';

import {resemblesMnemonic} from './address-input';

/** The state of an address field. `request` and `error` are both `null` while it is empty. */
export interface RecipientInput {
  text: string;
  request: PaymentRequest | null;
  error: PaymentRequestError | null;
}

export const EMPTY_RECIPIENT_INPUT: RecipientInput = {
  text: '',
  request: null,
  error: null,
};

/** Valid text is reduced to its address. A mnemonic and oversized text are discarded. */
export function parseRecipientInput(
  text: string,
  source: 'typed' | 'pasted',
): RecipientInput {
  const result = parsePaymentRequest(text);
  if (result.ok) {
    return {text: result.value.address, request: result.value, error: null};
  }
  const {error} = result;
  if (error === 'empty' && source === 'typed') {
    return EMPTY_RECIPIENT_INPUT;
  }
  if (error === 'empty' || error === 'tooLong') {
    return {text: '', request: null, error};
  }
  return resemblesMnemonic(text)
    ? {text: '', request: null, error: 'mnemonic'}
    : {text, request: null, error};
}
