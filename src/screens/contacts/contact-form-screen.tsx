import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {RecipientWarningNotice} from '@app/components/checks/recipient-warning-notice';
import {AddressField} from '@app/components/send/address-field';
import {Button} from '@app/components/ui/button';
import {DiscardSheet} from '@app/components/ui/discard-sheet';
import {Header} from '@app/components/ui/header';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import {TextField} from '@app/components/ui/text-field';
import {useToast} from '@app/components/ui/use-toast';
import {parseRecipientInput} from '@app/core/recipients/recipient-input';
import {MAX_LABEL_TEXT_LENGTH} from '@app/core/text/label';
import {useClipboardReader} from '@app/hooks/use-clipboard-reader';
import {useDiscardGuard} from '@app/hooks/use-discard-guard';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import type {ContactsScreenProps} from '@app/navigation/contacts-routes';
import {AddressScanner} from '@app/screens/send/address-scanner';
import {SPACING} from '@app/theme/metrics';

import {useContactForm} from './use-contact-form';

type Props = ContactsScreenProps<'ContactForm'>;

export const ContactFormScreen = observer(({navigation, route}: Props) => {
  const {contactId, newAddress} = route.params;
  const {contacts} = useStores().contacts;
  const readClipboard = useClipboardReader();
  const {showToast} = useToast();
  const editedContact = contacts.find(({id}) => id === contactId);
  const form = useContactForm(editedContact, newAddress);
  const {address, lookalikeCheck, saveStatus, setAddressInput, warning} = form;
  const {leaveAfterSave, sheetProps} = useDiscardGuard(form.hasChanges);
  const [isScanning, setIsScanning] = useState(false);

  async function submitForm() {
    if (await form.saveContact()) {
      showToast(t('contacts.saved'));
      leaveAfterSave();
    }
  }

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <Header
          title={
            editedContact ? t('contacts.editTitle') : t('contacts.newTitle')
          }
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {saveStatus === 'failed' && (
            <Notice tone="error" text={t('common.saveFailed')} />
          )}
          <Button
            label={t('common.save')}
            isDisabled={!form.canSave}
            isLoading={saveStatus === 'saving'}
            onPress={submitForm}
          />
        </>
      }>
      <TextField
        label={t('contacts.nameLabel')}
        placeholder={t('contacts.namePlaceholder')}
        value={form.labelText}
        error={form.labelError}
        onChangeText={form.changeLabel}
        maxLength={MAX_LABEL_TEXT_LENGTH}
        autoFocus={editedContact === undefined}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <AddressField
        label={t('contacts.addressLabel')}
        placeholder={t('contacts.addressPlaceholder')}
        text={form.addressText}
        error={form.addressError}
        onChangeText={text =>
          setAddressInput(parseRecipientInput(text, 'typed'))
        }
        onPaste={async () =>
          setAddressInput(parseRecipientInput(await readClipboard(), 'pasted'))
        }
        onScan={() => setIsScanning(true)}
        onSubmit={submitForm}
      />
      {address && warning && (
        <RecipientWarningNotice
          address={address}
          warning={warning}
          isAcknowledged={form.isAcknowledged(warning)}
          onChange={value => form.setAcknowledged(warning, value)}
          onUseKnown={knownAddress =>
            setAddressInput(parseRecipientInput(knownAddress, 'typed'))
          }
        />
      )}
      {address && lookalikeCheck.isPending && (
        <Notice text={t('checks.pending')} />
      )}
      {address && lookalikeCheck.hasFailed && (
        <Notice text={t('checks.failed.history')} />
      )}
      {isScanning && (
        <AddressScanner
          getRequestError={form.getDuplicateError}
          onInput={setAddressInput}
          onClose={() => setIsScanning(false)}
        />
      )}
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
});

const styles = StyleSheet.create({content: {gap: SPACING.gutter}});
