import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {STACK_OPTIONS} from '@app/navigation/screen-options';
import type {StakingRoutes} from '@app/navigation/staking-routes';

import {DelegateAmountScreen} from './delegate-amount-screen';
import {DelegateRecipientScreen} from './delegate-recipient-screen';
import {DelegationsScreen} from './delegations-screen';
import {StakePlannerScreen} from './stake-planner-screen';
import {StakeScreen} from './stake-screen';
import {UndelegateScreen} from './undelegate-screen';
import {UnstakeScreen} from './unstake-screen';
import {VoteScreen} from './vote-screen';

const Stack = createNativeStackNavigator<StakingRoutes>();

/** Opens at the route that the `screen` parameter names. */
export function StakingNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Stake" component={StakeScreen} />
      <Stack.Screen name="Unstake" component={UnstakeScreen} />
      <Stack.Screen name="StakePlanner" component={StakePlannerScreen} />
      <Stack.Screen name="Vote" component={VoteScreen} />
      <Stack.Screen name="Delegations" component={DelegationsScreen} />
      <Stack.Screen
        name="DelegateRecipient"
        component={DelegateRecipientScreen}
      />
      <Stack.Screen name="DelegateAmount" component={DelegateAmountScreen} />
      <Stack.Screen name="Undelegate" component={UndelegateScreen} />
    </Stack.Navigator>
  );
}
