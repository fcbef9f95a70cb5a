import BookUser from 'lucide-react-native/icons/book-user';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {ContactSheet} from '@app/components/contacts/contact-sheet';
import {AddressRow} from '@app/components/send/address-row';
import {AddressText} from '@app/components/ui/address-text';
import {Button} from '@app/components/ui/button';
import {ConfirmationSheet} from '@app/components/ui/confirmation-sheet';
import {EmptyState} from '@app/components/ui/empty-state';
import {Header} from '@app/components/ui/header';
import {Icon} from '@app/components/ui/icon';
import {List} from '@app/components/ui/list';
import {ListPlaceholder} from '@app/components/ui/list-placeholder';
import {Panel} from '@app/components/ui/panel';
import {Screen} from '@app/components/ui/screen';
import {SearchField} from '@app/components/ui/search-field';
import {useToast} from '@app/components/ui/use-toast';
import type {Contact} from '@app/core/recipients/contact';
import {searchAddresses} from '@app/core/recipients/labeled-address';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import type {ContactsScreenProps} from '@app/navigation/contacts-routes';
import {useAddressCopier} from '@app/screens/common/use-address-copier';
import {SPACING} from '@app/theme/metrics';

type Props = ContactsScreenProps<'ContactList'>;

export const ContactListScreen = observer(({navigation}: Props) => {
  const {contacts: store} = useStores();
  const copyAddress = useAddressCopier();
  const offlineReason = useIsOnline() ? null : t('contacts.sendOffline');
  const {canSend} = usePermissionCheck(useSelectedAddress().base58);
  const {showToast} = useToast();
  const [query, setQuery] = useState('');
  // The contact stays set while its sheet slides out.
  const [contact, setContact] = useState<Contact | null>(null);
  const [openSheet, setOpenSheet] = useState<'details' | 'delete' | null>(null);

  const hasContacts = store.contacts.length > 0;
  const matches = searchAddresses(store.contacts, query);
  const closeSheet = () => setOpenSheet(null);

  const openDetails = (selectedContact: Contact) => {
    Keyboard.dismiss();
    setContact(selectedContact);
    setOpenSheet('details');
  };

  const openForm = (contactId?: string) => {
    closeSheet();
    // The query could hide the contact once it is saved.
    setQuery('');
    navigation.navigate('ContactForm', {contactId});
  };

  const deleteContact = async ({id}: Contact) => {
    try {
      await store.deleteContact(id);
      closeSheet();
      showToast(t('contacts.deleted'));
    } catch {
      showToast(t('common.saveFailed'), 'error');
    }
  };

  const placeholder = hasContacts ? (
    <EmptyState
      icon={Search}
      title={t('contacts.noMatchTitle')}
      text={t('contacts.noMatchText')}
    />
  ) : (
    <EmptyState
      icon={BookUser}
      title={t('contacts.emptyTitle')}
      text={t('contacts.emptyText')}
    />
  );

  return (
    <Screen
      layout="list"
      header={<Header title={t('contacts.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('contacts.add')}
          icon={Plus}
          onPress={() => openForm()}
        />
      }>
      {hasContacts && (
        <View style={styles.search}>
          <SearchField
            label={t('contacts.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      {matches.length === 0 ? (
        <ListPlaceholder>{placeholder}</ListPlaceholder>
      ) : (
        <List
          data={matches}
          keyExtractor={({id}) => id}
          renderItem={({item}) => (
            <AddressRow
              address={item.address}
              label={item.label}
              trailing={
                <Icon icon={ChevronRight} color="textSecondary" size={18} />
              }
              onPress={() => openDetails(item)}
            />
          )}
          contentContainerStyle={styles.rows}
        />
      )}
      {contact && (
        <>
          <ContactSheet
            contact={contact}
            isVisible={openSheet === 'details'}
            sendDisabledReason={
              canSend ? offlineReason : t('checks.permissions.sendDisabled')
            }
            onSend={() => {
              closeSheet();
              navigation.navigate('Send', {recipientAddress: contact.address});
            }}
            onCopy={() => copyAddress(contact.address)}
            onEdit={() => openForm(contact.id)}
            onDelete={() => setOpenSheet('delete')}
            onClose={closeSheet}
          />
          <ConfirmationSheet
            isVisible={openSheet === 'delete'}
            title={t('contacts.deleteTitle', {label: contact.label})}
            text={t('contacts.deleteText')}
            confirmLabel={t('contacts.deleteConfirm')}
            isDestructive
            onConfirm={() => deleteContact(contact)}
            onCancel={closeSheet}>
            <Panel>
              <AddressText address={contact.address} align="center" />
            </Panel>
          </ConfirmationSheet>
        </>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm},
  rows: {paddingHorizontal: SPACING.gutter},
});
