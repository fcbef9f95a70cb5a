import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';

import {RecipientNotice} from '@app/components/checks/recipient-notice';
import {DuplicateSheet} from '@app/components/review/duplicate-sheet';
import {FeePanel, FeePanelSkeleton} from '@app/components/review/fee-panel';
import {ReviewActions} from '@app/components/review/review-actions';
import {ReviewNotice} from '@app/components/review/review-notice';
import {Header} from '@app/components/ui/header';
import {Screen} from '@app/components/ui/screen';
import {formatTokenAmount} from '@app/core/amount-format';
import {TRX} from '@app/core/tokens/token';
import {parseIntent, serializeIntent} from '@app/core/transaction/intent';
import {isMissingTrxIssue} from '@app/core/transaction/issue';
import {
  getPaymentBaseUnits,
  getPaymentTokenId,
  isPayment,
} from '@app/core/transaction/payment';
import {useBiometryType} from '@app/hooks/use-biometry-type';
import {useFeeEstimate} from '@app/hooks/use-fee-estimate';
import {useFiat} from '@app/hooks/use-fiat';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useSendTransaction} from '@app/hooks/use-send-transaction';
import {useStores} from '@app/hooks/use-stores';
import {useToken} from '@app/hooks/use-token';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {NetworkBadge} from '@app/screens/common/network-badge';

import {FreeLaterHint} from './free-later-hint';
import {IntentSummary} from './intent-summary';
import {ReviewHint} from './review-hint';
import {ReviewWarnings} from './review-warnings';
import {useReviewChecks} from './use-review-checks';
import {useReviewNavigation} from './use-review-navigation';

/** Lets TRX that arrives during the review enable Confirm. */
const REFETCH_INTERVAL_MS = 15_000;

export const ReviewScreen = observer(
  ({navigation, route}: RootScreenProps<'Review'>) => {
    const {serializedIntent} = route.params;
    const intent = useMemo(
      () => parseIntent(serializedIntent),
      [serializedIntent],
    );
    const {session} = useStores();
    const biometryType = useBiometryType();
    const fiat = useFiat();
    const isOnline = useIsOnline();
    const tokenQuery = useToken(
      isPayment(intent) ? getPaymentTokenId(intent) : TRX.id,
    );
    const {token} = tokenQuery;
    const liveFee = useFeeEstimate(intent, {
      refetchIntervalMs: REFETCH_INTERVAL_MS,
    });
    const {state, startSend, resetSend} = useSendTransaction(
      intent,
      liveFee.refetch,
    );
    useReviewNavigation(navigation, state);

    // The transaction counts against the balance once it is stored, so the
    // screen keeps what the user confirmed until the send ends.
    const [confirmedFee, setConfirmedFee] = useState(liveFee);
    const isBusy = ['authenticating', 'sending', 'submitted'].includes(
      state.status,
    );
    const {facts, estimate, issue, error} = isBusy ? confirmedFee : liveFee;

    const checks = useReviewChecks(intent, {estimate, issue}, token);

    const loadError = error ?? (token ? null : tokenQuery.error);
    const isValid =
      isOnline && Boolean(token) && estimate !== null && issue === null;
    const isConfirmEnabled =
      isValid && !checks.isPending && !checks.needsAcknowledgement;
    const amountText =
      isPayment(intent) && token
        ? formatTokenAmount(getPaymentBaseUnits(intent), token)
        : null;
    const feeFiatText =
      estimate && fiat.formatValue(TRX.id, estimate.totalFeeSun);

    const confirmReview = (isDuplicateAccepted: boolean) => {
      if (!isConfirmEnabled) {
        resetSend();
        return;
      }
      setConfirmedFee(liveFee);
      void startSend({
        reason: amountText
          ? t('review.sendReason', {amount: amountText})
          : t('review.signReason'),
        reviewedFeeSun: estimate.totalFeeSun,
        reviewedFeeLimitSun: estimate.feeLimitSun,
        acceptedMaxFeeSun: checks.highFee ? estimate.maxFeeSun : undefined,
        isDuplicateAccepted,
      });
    };

    // A new screen, so that no acknowledgement carries over.
    const changeRecipient = (recipientAddress: string) => {
      if ('recipientAddress' in intent) {
        navigation.replace('Review', {
          serializedIntent: serializeIntent({...intent, recipientAddress}),
        });
      }
    };

    const retryLoad = () => {
      checks.refetchFailedChecks();
      void liveFee.refetch();
      if (tokenQuery.error) {
        void tokenQuery.refetch();
      }
    };

    return (
      <Screen
        header={
          <Header
            title={t('review.title')}
            badge={<NetworkBadge />}
            onBack={isBusy ? undefined : navigation.goBack}
          />
        }
        footer={
          <>
            <ReviewNotice
              isOnline={isOnline}
              loadError={loadError}
              issue={issue}
              failure={state.status === 'failed' ? state.failure : null}
              token={token ?? undefined}
              onRetry={retryLoad}
            />
            <ReviewHint
              checks={checks}
              isValid={isValid}
              estimate={estimate}
              feeFiatText={feeFiatText}
            />
            <ReviewActions
              biometryType={session.isBiometricsEnabled ? biometryType : null}
              isConfirmEnabled={isConfirmEnabled}
              isSending={isBusy}
              onConfirm={() => confirmReview(false)}
              onReceive={
                isMissingTrxIssue(issue)
                  ? () => navigation.navigate('Receive')
                  : null
              }
            />
          </>
        }>
        <ReviewWarnings
          checks={checks}
          onChangeRecipient={isBusy ? null : changeRecipient}
        />
        <IntentSummary intent={intent} facts={facts} />
        {estimate && <FeePanel estimate={estimate} fiatText={feeFiatText} />}
        <FreeLaterHint estimate={estimate} facts={facts} />
        {facts === null && error === null && isOnline && (
          <FeePanelSkeleton hasEnergy={intent.type === 'tokenTransfer'} />
        )}
        {checks.recipientCheck && (
          <RecipientNotice
            check={checks.recipientCheck}
            symbol={checks.symbol}
          />
        )}
        <DuplicateSheet
          transaction={state.status === 'duplicate' ? state.transaction : null}
          amountText={amountText ?? ''}
          onConfirm={() => confirmReview(true)}
          onCancel={resetSend}
        />
      </Screen>
    );
  },
);
