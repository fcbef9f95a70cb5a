import {observer} from 'mobx-react-lite';

import {PaymentDetails} from '@app/components/review/payment-details';
import {ReviewHero} from '@app/components/review/review-hero';
import {TokenBadge} from '@app/components/tokens/token-badge';
import {TokenIcon} from '@app/components/tokens/token-icon';
import {Skeleton} from '@app/components/ui/skeleton';
import {shortenAddress} from '@app/core/address';
import {formatTokenAmount} from '@app/core/amount-format';
import {getMemo} from '@app/core/transaction/intent';
import {
  type PaymentIntent,
  getPaymentBaseUnits,
  getPaymentTokenId,
} from '@app/core/transaction/payment';
import {useAddressLabel} from '@app/hooks/use-address-label';
import {useFiat} from '@app/hooks/use-fiat';
import {useToken} from '@app/hooks/use-token';

export const PaymentSummary = observer(({intent}: {intent: PaymentIntent}) => {
  const {token} = useToken(getPaymentTokenId(intent));
  const fiat = useFiat();
  const senderLabel = useAddressLabel(intent.ownerAddress);
  const recipientLabel = useAddressLabel(intent.recipientAddress);
  const amountBaseUnits = getPaymentBaseUnits(intent);
  const isUnverified = token ? token.status !== 'verified' : false;

  return (
    <>
      {token ? (
        <ReviewHero
          renderIcon={size => <TokenIcon token={token} size={size} />}
          title={formatTokenAmount(amountBaseUnits, token)}
          subtitle={fiat.formatValue(token.id, amountBaseUnits)}>
          {isUnverified && <TokenBadge status={token.status} />}
        </ReviewHero>
      ) : (
        <Skeleton height={132} />
      )}
      <PaymentDetails
        senderLabel={senderLabel ?? shortenAddress(intent.ownerAddress)}
        recipientLabel={recipientLabel}
        recipientAddress={intent.recipientAddress}
        contractAddress={token && isUnverified ? token.id : null}
        memo={getMemo(intent)}
      />
    </>
  );
});
