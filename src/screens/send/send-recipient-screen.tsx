import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {PaymentRequestPanel} from '@app/components/send/payment-request-panel';
import {Notice} from '@app/components/ui/notice';
import {groupDigits} from '@app/core/amount-format';
import type {PaymentRequest} from '@app/core/payment-request';
import {
  applyPaymentRequest,
  getRequestedTokenId,
  hasPaymentDetails,
} from '@app/core/transaction/send-draft';
import {useTokenClassifier} from '@app/hooks/use-token';
import {t} from '@app/i18n/i18n';
import type {SendScreenProps} from '@app/navigation/send-routes';
import {FlowHeader} from '@app/screens/common/flow-header';

import {AssetSheet} from './asset-sheet';
import {RecipientForm} from './recipient-form';
import {useSendDraft} from './send-draft-context';

type Props = SendScreenProps<'SendRecipient'>;

export const SendRecipientScreen = observer(({navigation, route}: Props) => {
  const [draft, setDraft] = useSendDraft();
  const {findToken} = useTokenClassifier();
  const [isChoosingAsset, setIsChoosingAsset] = useState(false);
  const {request} = draft.recipient;

  /** A request cannot choose a hidden token, which is how a fake USDT is listed. */
  const findRequestedToken = (paymentRequest: PaymentRequest) => {
    const tokenId = getRequestedTokenId(paymentRequest);
    const token = tokenId === null ? undefined : findToken(tokenId);
    return token?.isHidden && token.status !== 'verified' ? undefined : token;
  };

  const getRequestError = (paymentRequest: PaymentRequest) =>
    paymentRequest.contractAddress && !findRequestedToken(paymentRequest)
      ? t('send.recipient.unknownToken')
      : null;

  const openAmount = ({address}: PaymentRequest, tokenId: string) =>
    navigation.navigate('SendAmount', {recipientAddress: address, tokenId});

  const confirmRecipient = (paymentRequest: PaymentRequest) => {
    const nextDraft = applyPaymentRequest(draft, paymentRequest);
    setDraft(nextDraft);
    if (nextDraft.tokenId === null) {
      setIsChoosingAsset(true);
    } else {
      openAmount(paymentRequest, nextDraft.tokenId);
    }
  };

  const symbol = draft.tokenId && findToken(draft.tokenId)?.symbol;
  const header = (
    <FlowHeader
      title={symbol ? t('send.titleWithSymbol', {symbol}) : t('send.title')}
    />
  );
  const unnamedAssetNotice = request?.amountText && (
    <Notice
      tone="warning"
      text={t('send.asset.unnamedInRequest', {
        amount: groupDigits(request.amountText),
      })}
    />
  );

  return (
    <>
      <RecipientForm
        header={header}
        input={draft.recipient}
        onChangeInput={recipient =>
          setDraft(previousDraft => ({...previousDraft, recipient}))
        }
        getRequestError={getRequestError}
        onContinue={confirmRecipient}
        shouldScanFirst={route.params?.shouldScan}>
        {request && hasPaymentDetails(request) && (
          <PaymentRequestPanel
            request={request}
            token={findRequestedToken(request)}
          />
        )}
      </RecipientForm>
      {request && (
        <AssetSheet
          isVisible={isChoosingAsset}
          notice={unnamedAssetNotice}
          onSelected={tokenId => openAmount(request, tokenId)}
          onClose={() => setIsChoosingAsset(false)}
        />
      )}
    </>
  );
});
