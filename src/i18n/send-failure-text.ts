import {formatTrx} from '@app/core/amount-format';
import {ChainError} from '@app/core/chain/chain-error';
import type {SendFailure} from '@app/core/transaction/send-result';

import {getChainErrorMessage} from './chain-error-message';
import {t} from './i18n';
import type {IssueText} from './intent-issue-text';

/** Every text says that nothing was sent. */
export function describeSendFailure(failure: SendFailure): IssueText {
  switch (failure.status) {
    case 'refused':
      return {
        title: t('review.failures.refused.title'),
        message: t('review.failures.refused.message', {
          reason: failure.message || failure.code,
        }),
      };
    case 'feeRose':
      return {
        title: t('review.failures.feeRose.title'),
        message: t('review.failures.feeRose.message', {
          currentFee: formatTrx(failure.currentFeeSun),
          reviewedFee: formatTrx(failure.reviewedFeeSun),
        }),
      };
    case 'energyRose':
    case 'invalid':
    case 'notSaved':
      return {
        title: t('review.failures.title'),
        message: t(`review.failures.${failure.status}`),
      };
    case 'error':
      return {
        title: t('review.failures.title'),
        message:
          failure.error instanceof ChainError
            ? getChainErrorMessage(failure.error)
            : t('review.failures.notSigned'),
      };
  }
}
