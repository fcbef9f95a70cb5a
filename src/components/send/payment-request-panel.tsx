import {DetailRow} from '@app/components/ui/detail-row';
import {Panel} from '@app/components/ui/panel';
import {SectionHeader} from '@app/components/ui/section-header';
import {formatExactAmount, groupDigits} from '@app/core/amount-format';
import {allowWrappingIfLong} from '@app/core/amount-layout';
import type {PaymentRequest} from '@app/core/payment-request';
import {sanitizeDisplayText} from '@app/core/text/invisible-characters';
import type {Token} from '@app/core/tokens/token';
import {t} from '@app/i18n/i18n';

interface PaymentRequestPanelProps {
  request: PaymentRequest;
  /** The asset that the request names, if it names one. */
  token: Token | undefined;
}

export function PaymentRequestPanel({
  request: {amountBaseUnits, amountText, memo},
  token,
}: PaymentRequestPanelProps) {
  const amount =
    token && amountBaseUnits !== undefined
      ? formatExactAmount(amountBaseUnits, token.decimals)
      : groupDigits(amountText ?? '');
  return (
    <Panel padding="rows">
      <SectionHeader title={t('send.request.title')} size="small" />
      <DetailRow
        label={t('send.request.asset')}
        value={token?.symbol ?? t('send.request.assetUnnamed')}
      />
      {amount !== '' && (
        <DetailRow
          label={t('send.request.amount')}
          value={allowWrappingIfLong(amount)}
        />
      )}
      {memo !== undefined && (
        <DetailRow
          label={t('send.request.memo')}
          value={sanitizeDisplayText(memo)}
        />
      )}
    </Panel>
  );
}
