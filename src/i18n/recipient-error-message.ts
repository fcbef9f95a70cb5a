import type {PaymentRequest} from '@app/core/payment-request';
import type {RecipientInput} from '@app/core/recipients/recipient-input';

import {t} from './i18n';

/**
 * Returns the parser's message, which never quotes the input, or else that of
 * the form's own rule. `null` for an empty or an acceptable field.
 */
export function getRecipientInputError(
  {error, request}: RecipientInput,
  getRequestError: (request: PaymentRequest) => string | null,
): string | null {
  if (error !== null) {
    return t(`send.recipientError.${error}`);
  }
  return request && getRequestError(request);
}
