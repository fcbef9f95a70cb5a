import {observer} from 'mobx-react-lite';

import {DetailRow} from '@app/components/ui/detail-row';
import {shortenAddress} from '@app/core/address';
import {useAddressLabel} from '@app/hooks/use-address-label';
import {t} from '@app/i18n/i18n';

/** The user's address that a staking transaction acts on. */
export const OwnerRow = observer(({address}: {address: string}) => (
  <DetailRow
    label={t('staking.review.address')}
    value={useAddressLabel(address) ?? shortenAddress(address)}
  />
));
