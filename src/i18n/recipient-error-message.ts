import type {PaymentRequestError} from '@app/core/payment-request';

import {t} from './i18n';

/** The message never quotes the input, which may be a mnemonic. */
export function getRecipientErrorMessage(error: PaymentRequestError): string {
  return t(`send.recipientError.${error}`);
}
