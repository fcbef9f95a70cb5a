import Flame from 'lucide-react-native/icons/flame';
import {observer} from 'mobx-react-lite';

import {IconTile} from '@app/components/ui/icon-tile';
import {ListRow} from '@app/components/ui/list-row';
import {Panel} from '@app/components/ui/panel';
import {formatTrx} from '@app/core/amount-format';
import {TRX} from '@app/core/tokens/token';
import type {Fiat} from '@app/hooks/use-fiat';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';

export const FeesRow = observer(
  ({feesBurnedSun, fiat}: {feesBurnedSun: bigint; fiat: Fiat}) => {
    const {areBalancesHidden} = useStores().settings.values;
    return (
      <Panel padding="rows">
        <ListRow
          tile={<IconTile icon={Flame} tone="warning" />}
          title={t('insights.fees')}
          value={maskAmount(formatTrx(feesBurnedSun), areBalancesHidden)}
          subvalue={
            !areBalancesHidden && fiat.formatValue(TRX.id, feesBurnedSun)
          }
        />
      </Panel>
    );
  },
);
