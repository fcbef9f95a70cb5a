import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {ContactsRoutes} from '@app/navigation/contacts-routes';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {STACK_OPTIONS} from '@app/navigation/screen-options';

import {ContactFormScreen} from './contact-form-screen';
import {ContactListScreen} from './contact-list-screen';

const Stack = createNativeStackNavigator<ContactsRoutes>();

export function ContactsNavigator({route}: RootScreenProps<'Contacts'>) {
  const newAddress = route.params?.newAddress;
  return (
    <Stack.Navigator
      initialRouteName={newAddress ? 'ContactForm' : 'ContactList'}
      screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ContactList" component={ContactListScreen} />
      <Stack.Screen
        name="ContactForm"
        component={ContactFormScreen}
        initialParams={{newAddress}}
      />
    </Stack.Navigator>
  );
}
