import {t} from '@app/i18n/i18n';

import {AddressText} from '../ui/address-text';
import {DetailRow} from '../ui/detail-row';
import {Panel} from '../ui/panel';
import {Text} from '../ui/text';

interface PaymentDetailsProps {
  senderLabel: string;
  recipientLabel: string | undefined;
  recipientAddress: string;
  /** Set for a token that is not verified, whose symbol proves nothing. */
  contractAddress: string | null;
  memo: string;
}

export function PaymentDetails({
  senderLabel,
  recipientLabel,
  recipientAddress,
  contractAddress,
  memo,
}: PaymentDetailsProps) {
  return (
    <Panel padding="rows">
      <DetailRow label={t('review.from')} value={senderLabel} />
      <DetailRow
        label={t('review.to')}
        value={recipientLabel ?? t('review.unnamedRecipient')}
        valueColor={recipientLabel ? 'textPrimary' : 'textSecondary'}>
        <AddressText address={recipientAddress} />
      </DetailRow>
      {contractAddress !== null && (
        <DetailRow label={t('review.tokenContract')}>
          <AddressText address={contractAddress} />
        </DetailRow>
      )}
      {memo !== '' && (
        <DetailRow label={t('review.memo')}>
          <Text weight="medium">{memo}</Text>
        </DetailRow>
      )}
    </Panel>
  );
}
