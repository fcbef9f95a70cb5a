import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';

import {EmptyState} from '@app/components/ui/empty-state';
import type {HistoryFilter} from '@app/core/history/history-items';
import {t} from '@app/i18n/i18n';

export function HistoryEmptyState({filter}: {filter: HistoryFilter}) {
  const navigation = useNavigation();
  const action = {
    label: t('history.empty.action'),
    onPress: () => navigation.navigate('Receive'),
  };
  return (
    <EmptyState
      icon={History}
      title={t(`history.empty.${filter.type}.title`)}
      text={t(`history.empty.${filter.type}.text`)}
      action={filter.type === 'all' ? action : undefined}
    />
  );
}
