import type {CompositeScreenProps} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {RootScreenProps} from './root-routes';

export type ContactsRoutes = {
  ContactList: undefined;
  /** `contactId` edits that contact. Without it, the form adds one. */
  ContactForm: {contactId?: string; newAddress?: string};
};

export type ContactsScreenProps<Name extends keyof ContactsRoutes> =
  CompositeScreenProps<
    NativeStackScreenProps<ContactsRoutes, Name>,
    RootScreenProps<'Contacts'>
  >;
