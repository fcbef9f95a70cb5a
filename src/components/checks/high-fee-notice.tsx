import Flame from 'lucide-react-native/icons/flame';

import {formatInteger, formatTrx} from '@app/core/amount-format';
import type {FeeEstimate} from '@app/core/transaction/fee';
import type {HighFeeCause} from '@app/core/transaction/fee-checks';
import {t} from '@app/i18n/i18n';

import {Checkbox} from '../ui/checkbox';
import {Notice} from '../ui/notice';

interface HighFeeNoticeProps {
  cause: HighFeeCause;
  estimate: FeeEstimate;
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
}

export function HighFeeNotice({
  cause,
  estimate,
  isAccepted,
  onChange,
}: HighFeeNoticeProps) {
  return (
    <Notice
      tone="warning"
      icon={Flame}
      title={t('checks.highFee.title')}
      text={t(`checks.highFee.${cause}`, {
        energy: formatInteger(estimate.energy.units),
        fee: formatTrx(estimate.totalFeeSun),
      })}>
      <Checkbox
        label={t('checks.highFee.acknowledge', {
          maxFee: formatTrx(estimate.maxFeeSun),
        })}
        isChecked={isAccepted}
        onChange={onChange}
      />
    </Notice>
  );
}
