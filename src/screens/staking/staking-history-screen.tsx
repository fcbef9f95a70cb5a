import {Header} from '@app/components/ui/header';
import {Screen} from '@app/components/ui/screen';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {NetworkBadge} from '@app/screens/common/network-badge';
import {HistoryList} from '@app/screens/history/history-list';

export function StakingHistoryScreen({
  navigation,
}: RootScreenProps<'StakingHistory'>) {
  return (
    <Screen
      layout="list"
      header={
        <Header
          title={t('staking.historyTitle')}
          badge={<NetworkBadge />}
          onBack={navigation.goBack}
        />
      }>
      <HistoryList filter={{type: 'staking'}} />
    </Screen>
  );
}
