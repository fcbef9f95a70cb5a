import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {AmountForm} from '@app/components/send/amount-form';
import {FeeNotice} from '@app/components/send/fee-notice';
import {MemoSheet} from '@app/components/send/memo-sheet';
import {RecipientSummary} from '@app/components/send/recipient-summary';
import {TokenChip} from '@app/components/send/token-chip';
import {Button} from '@app/components/ui/button';
import {Header} from '@app/components/ui/header';
import {IconButton} from '@app/components/ui/icon-button';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {useToast} from '@app/components/ui/use-toast';
import {shortenAddress} from '@app/core/address';
import {parseAmount} from '@app/core/amount';
import {formatPlainAmount, formatTokenAmount} from '@app/core/amount-format';
import {TRX, type Token} from '@app/core/tokens/token';
import {isMissingTrxIssue} from '@app/core/transaction/issue';
import type {PaymentIntent} from '@app/core/transaction/payment';
import {
  createPaymentIntent,
  getAmountText,
} from '@app/core/transaction/send-draft';
import {useAddressLabel} from '@app/hooks/use-address-label';
import {useChainParameters} from '@app/hooks/use-chain-parameters';
import {useClipboardReader} from '@app/hooks/use-clipboard-reader';
import {useFiat} from '@app/hooks/use-fiat';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePaymentEstimate} from '@app/hooks/use-payment-estimate';
import {useRecipientCheck} from '@app/hooks/use-recipient-check';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {getAmountErrorMessage} from '@app/i18n/amount-error-message';
import {t} from '@app/i18n/i18n';
import {NetworkBadge} from '@app/screens/common/network-badge';

import {useSendDraft} from './send-draft-context';

interface PaymentFormProps {
  token: Token;
  recipientAddress: string;
  onBack: () => void;
  onChangeAsset: () => void;
  onReview: (intent: PaymentIntent) => void;
}

/** An empty field and `0.0` are incomplete input, so they are not errors. */
function readAmount(text: string, token: Token) {
  const {decimals, symbol} = token;
  const result = parseAmount(text, decimals, {source: 'typed', symbol});
  if (result.ok) {
    return {amountBaseUnits: result.value, parseError: null};
  }
  const isIncomplete = result.error === 'empty' || result.error === 'zero';
  return {
    amountBaseUnits: 0n,
    parseError: isIncomplete
      ? null
      : getAmountErrorMessage(result.error, token),
  };
}

export const PaymentForm = observer((props: PaymentFormProps) => {
  const {token, recipientAddress, onBack, onChangeAsset, onReview} = props;
  const {decimals, symbol} = token;
  const [draft, setDraft] = useSendDraft();
  const {memo} = draft;
  const fiat = useFiat();
  const isOnline = useIsOnline();
  const readClipboard = useClipboardReader();
  const recipientLabel = useAddressLabel(recipientAddress);
  const memoFeeSun = useChainParameters().data?.memoFeeSun;
  const isCompact = useIsCompactHeight();
  const {showToast} = useToast();
  const [isEditingMemo, setIsEditingMemo] = useState(false);

  const amountText = getAmountText(draft, decimals);
  const {amountBaseUnits, parseError} = readAmount(amountText, token);
  const payment = {
    ownerAddress: useSelectedAddress().base58,
    recipientAddress,
    tokenId: token.id,
    amountBaseUnits,
    memo,
  };
  const {availableBaseUnits, estimate, issue, error, getMaxAmount, refetch} =
    usePaymentEstimate(payment);
  const maxBaseUnits = getMaxAmount(memo);
  // The review's checks load while the amount is typed.
  useRecipientCheck(createPaymentIntent(payment));

  const isAboveAvailable =
    availableBaseUnits !== undefined && amountBaseUnits > availableBaseUnits;
  const hasAmount = amountBaseUnits > 0n && !isAboveAvailable;
  // Review explains missing TRX and leads to Receive, so that issue does not block it.
  const isBlocked = issue !== null && !isMissingTrxIssue(issue);
  const canReview = hasAmount && isOnline && !error && !isBlocked;

  const setAmountText = (amount: string) =>
    setDraft(previousDraft => ({...previousDraft, amount}));

  const fillMaxAmount = () => {
    if (maxBaseUnits) {
      setAmountText(formatPlainAmount(maxBaseUnits, decimals));
    } else {
      showToast(t('send.amount.nothingLeft', {symbol}), 'error');
    }
  };

  /** An amount that was Max stays Max, since the memo changes the fee. */
  const changeMemo = (nextMemo: string) => {
    const nextMax = amountBaseUnits === maxBaseUnits && getMaxAmount(nextMemo);
    setDraft(previousDraft => ({...previousDraft, memo: nextMemo}));
    if (nextMax) {
      setAmountText(formatPlainAmount(nextMax, decimals));
    }
  };

  // A short phone has no room for the recipient's panel, so the header names the recipient.
  const subtitle = t('send.recipient.subtitle', {
    name: recipientLabel ?? shortenAddress(recipientAddress),
  });
  const memoButton = (
    <IconButton
      icon={memo === '' ? MessageSquarePlus : MessageSquareText}
      label={memo === '' ? t('send.memo.add') : t('send.memo.edit')}
      color={memo === '' ? 'textPrimary' : 'accent'}
      onPress={() => setIsEditingMemo(true)}
    />
  );

  return (
    <>
      <AmountForm
        header={
          <Header
            title={t('send.titleWithSymbol', {symbol})}
            subtitle={isCompact ? subtitle : undefined}
            badge={<NetworkBadge />}
            onBack={onBack}
            right={memoButton}
          />
        }
        summary={
          !isCompact && (
            <RecipientSummary
              address={recipientAddress}
              label={recipientLabel}
              memo={memo}
              onChange={onBack}
            />
          )
        }
        chip={<TokenChip token={token} onPress={onChangeAsset} />}
        token={token}
        text={amountText}
        onChangeText={setAmountText}
        caption={fiat.formatValue(token.id, amountBaseUnits)}
        error={
          isAboveAvailable
            ? t('send.amount.aboveAvailable', {symbol})
            : parseError
        }
        availableText={
          availableBaseUnits === undefined
            ? undefined
            : t('send.amount.available', {
                amount: formatTokenAmount(availableBaseUnits, token),
              })
        }
        onMax={fillMaxAmount}
        isMaxDisabled={maxBaseUnits === null}
        readClipboard={readClipboard}
        notice={
          <FeeNotice
            token={token}
            isOnline={isOnline}
            hasAmount={hasAmount}
            estimate={estimate}
            issue={isAboveAvailable ? null : issue}
            error={error}
            fiatText={
              estimate && fiat.formatValue(TRX.id, estimate.totalFeeSun)
            }
            onRetry={refetch}
          />
        }
        submitButton={
          <Button
            label={t('send.amount.review')}
            isDisabled={!canReview}
            onPress={() => onReview(createPaymentIntent(payment))}
          />
        }
      />
      <MemoSheet
        isVisible={isEditingMemo}
        memo={memo}
        feeSun={memoFeeSun}
        onChange={changeMemo}
        onClose={() => setIsEditingMemo(false)}
      />
    </>
  );
});
