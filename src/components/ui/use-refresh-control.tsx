import {useState} from 'react';

import {useTheme} from '@app/theme/theme';

import {useNativeUi} from './native-ui-context';

/**
 * Returns the `refreshControl` of a list. It spins until the promise from
 * `onRefresh` settles, so background refreshes never show it.
 */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const {colors} = useTheme();
  const {RefreshControl} = useNativeUi();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raisedSurface}
    />
  );
}
