import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';

import {ErrorBoundary} from '@app/components/root/error-boundary';
import {TabBar} from '@app/components/ui/tab-bar';
import {useAndroidBack} from '@app/components/ui/use-android-back';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps, TabName} from '@app/navigation/root-routes';
import {ScanOfferSheet} from '@app/screens/wallets/scan-offer-sheet';

import {TABS} from './tabs';

/** Only the selected tab is mounted, so the others make no requests. One that crashes leaves the tab bar usable. */
export function TabsScreen({navigation, route}: RootScreenProps<'Tabs'>) {
  const selectedTab = route.params?.tab ?? 'home';
  // The tab bar responds at once, and React renders the new screen in slices.
  const mountedTab = useDeferredValue(selectedTab);
  const selectTab = (tab: TabName) => navigation.setParams({tab});
  useAndroidBack(useIsFocused() && selectedTab !== 'home', () =>
    selectTab('home'),
  );

  const tabs = TABS.map(tab => ({...tab, label: t(`common.tabs.${tab.name}`)}));
  return (
    <View style={styles.fill}>
      {TABS.map(
        ({name, TabScreen}) =>
          name === mountedTab && (
            <ErrorBoundary key={name}>
              <TabScreen />
            </ErrorBoundary>
          ),
      )}
      <TabBar tabs={tabs} selectedTab={selectedTab} onSelect={selectTab} />
      <ScanOfferSheet />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
