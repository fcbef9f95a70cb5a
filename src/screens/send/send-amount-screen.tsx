import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {AmountFormSkeleton} from '@app/components/send/amount-form-skeleton';
import {ErrorState} from '@app/components/ui/error-state';
import {Screen} from '@app/components/ui/screen';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useToken} from '@app/hooks/use-token';
import {describeLoadFailure} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';
import type {SendScreenProps} from '@app/navigation/send-routes';
import {FlowHeader} from '@app/screens/common/flow-header';
import {useOpenReview} from '@app/screens/common/use-open-review';

import {AssetSheet} from './asset-sheet';
import {PaymentForm} from './payment-form';

type Props = SendScreenProps<'SendAmount'>;

/** No amount is entered until the token's own contract has supplied its decimals. */
export const SendAmountScreen = observer(({navigation, route}: Props) => {
  const {recipientAddress, tokenId} = route.params;
  const tokenQuery = useToken(tokenId);
  const isOnline = useIsOnline();
  const openReview = useOpenReview();
  const [isChoosingAsset, setIsChoosingAsset] = useState(false);
  const errorMessage =
    tokenQuery.token === null
      ? t('send.asset.notAToken')
      : describeLoadFailure(tokenQuery.error, isOnline);

  return (
    <>
      {tokenQuery.token ? (
        <PaymentForm
          key={tokenId}
          token={tokenQuery.token}
          recipientAddress={recipientAddress}
          onBack={navigation.goBack}
          onChangeAsset={() => setIsChoosingAsset(true)}
          onReview={openReview}
        />
      ) : (
        <Screen header={<FlowHeader title={t('send.title')} />}>
          {errorMessage === null ? (
            <AmountFormSkeleton />
          ) : (
            <ErrorState
              title={t('send.asset.tokenLoadFailed')}
              text={errorMessage}
              onRetry={tokenQuery.refetch}
            />
          )}
        </Screen>
      )}
      <AssetSheet
        isVisible={isChoosingAsset}
        onSelected={selectedId => navigation.setParams({tokenId: selectedId})}
        onClose={() => setIsChoosingAsset(false)}
      />
    </>
  );
});
