import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {RootRoutes} from '@app/navigation/root-routes';
import {STACK_OPTIONS} from '@app/navigation/screen-options';

import {TabsScreen} from './tabs-screen';
import {ThemedNavigationContainer} from './themed-navigation-container';

const Stack = createNativeStackNavigator<RootRoutes>();

/** Every screen that needs a wallet. */
export function MainNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
