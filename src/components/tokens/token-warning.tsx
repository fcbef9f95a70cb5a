import {Notice} from '@app/components/ui/notice';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';
import {t} from '@app/i18n/i18n';
import {getSpamReasonLabel} from '@app/i18n/spam-reason-label';

/** Says why a token deserves caution. A verified token has no warning. */
export function TokenWarning({token}: {token: ClassifiedToken}) {
  const {status, spamReason} = token;
  if (status === 'verified') {
    return null;
  }
  if (spamReason === null) {
    return (
      <Notice
        tone="warning"
        title={t('tokens.warning.unverifiedTitle')}
        text={t('tokens.warning.unverified')}
      />
    );
  }
  return (
    <Notice
      tone="error"
      title={getSpamReasonLabel(spamReason)}
      text={
        spamReason.type === 'imitation'
          ? t('tokens.warning.imitation', {symbol: spamReason.imitatedSymbol})
          : t(`tokens.warning.${spamReason.type}`)
      }
    />
  );
}
