import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {RecipientWarningNotice} from '@app/components/checks/recipient-warning-notice';
import {AddressField} from '@app/components/send/address-field';
import {Button} from '@app/components/ui/button';
import {ConfirmationSheet} from '@app/components/ui/confirmation-sheet';
import {Header} from '@app/components/ui/header';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import {TextField} from '@app/components/ui/text-field';
import {useToast} from '@app/components/ui/use-toast';
import type {PaymentRequest} from '@app/core/payment-request';
import type {ContactFields} from '@app/core/recipients/contact';
import {parseRecipientInput} from '@app/core/recipients/recipient-input';
import {MAX_LABEL_TEXT_LENGTH, parseLabel} from '@app/core/text/label';
import {useAcknowledgements} from '@app/hooks/use-acknowledgements';
import {useLabeledAddresses} from '@app/hooks/use-address-label';
import {useClipboardReader} from '@app/hooks/use-clipboard-reader';
import {useDiscardGuard} from '@app/hooks/use-discard-guard';
import {useLookalikeCheck} from '@app/hooks/use-recipient-check';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {getLabelErrorMessage} from '@app/i18n/label-error-message';
import {getRecipientInputError} from '@app/i18n/recipient-error-message';
import type {ContactsScreenProps} from '@app/navigation/contacts-routes';
import {AddressScanner} from '@app/screens/send/address-scanner';

type Props = ContactsScreenProps<'ContactForm'>;

export const ContactFormScreen = observer(({navigation, route}: Props) => {
  const {contactId, newAddress} = route.params;
  const {contacts: store} = useStores();
  const labeledAddresses = useLabeledAddresses();
  const readClipboard = useClipboardReader();
  const {showToast} = useToast();

  const editedContact = store.contacts.find(({id}) => id === contactId);
  const initialLabel = editedContact?.label ?? '';
  const initialAddress = editedContact?.address ?? newAddress ?? '';
  const [labelText, setLabelText] = useState(initialLabel);
  const [addressInput, setAddressInput] = useState(() =>
    parseRecipientInput(initialAddress, 'typed'),
  );
  const [isScanning, setIsScanning] = useState(false);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>(
    'idle',
  );
  const [duplicateLabel, setDuplicateLabel] = useState<string | null>(null);

  const hasChanges =
    labelText !== initialLabel || addressInput.text !== initialAddress;
  const {leaveAfterSave, sheetProps} = useDiscardGuard(hasChanges);

  const getDuplicateError = (request: PaymentRequest) => {
    const entry = labeledAddresses.get(request.address);
    return entry &&
      request.address !== editedContact?.address &&
      saveStatus !== 'saving'
      ? t(`contacts.duplicateAddress.${entry.kind}`, {label: entry.label})
      : null;
  };
  const addressError = getRecipientInputError(addressInput, getDuplicateError);
  const label = parseLabel(labelText);
  const getLabelError = () => {
    if (duplicateLabel !== null) {
      return t('contacts.duplicateLabel', {label: duplicateLabel});
    }
    return label.ok || labelText === ''
      ? null
      : getLabelErrorMessage(label.error);
  };
  const address =
    addressError === null ? addressInput.request?.address : undefined;
  const lookalikeCheck = useLookalikeCheck(address);
  const {imitated} = lookalikeCheck;
  const warning = imitated && ({code: 'lookalike', imitated} as const);
  const {isAcknowledged, setAcknowledged} = useAcknowledgements(address ?? '');
  const isAddressAccepted =
    !lookalikeCheck.isPending && (warning === null || isAcknowledged(warning));
  const fields: ContactFields | null =
    label.ok && address && isAddressAccepted
      ? {label: label.value, address}
      : null;

  const saveContact = async () => {
    if (fields === null || saveStatus === 'saving') {
      return;
    }
    setSaveStatus('saving');
    try {
      const conflict = await store.saveContact(fields, editedContact);
      if (conflict) {
        setSaveStatus('idle');
        setDuplicateLabel(conflict.existingContact.label);
        return;
      }
    } catch {
      setSaveStatus('failed');
      return;
    }
    showToast(t('contacts.saved'));
    leaveAfterSave();
  };

  return (
    <Screen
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
            isDisabled={fields === null}
            isLoading={saveStatus === 'saving'}
            onPress={saveContact}
          />
        </>
      }>
      <TextField
        label={t('contacts.nameLabel')}
        placeholder={t('contacts.namePlaceholder')}
        value={labelText}
        error={getLabelError()}
        onChangeText={text => {
          setLabelText(text);
          setDuplicateLabel(null);
        }}
        maxLength={MAX_LABEL_TEXT_LENGTH}
        autoFocus={editedContact === undefined}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <AddressField
        label={t('contacts.addressLabel')}
        placeholder={t('contacts.addressPlaceholder')}
        text={addressInput.text}
        error={addressError}
        onChangeText={text =>
          setAddressInput(parseRecipientInput(text, 'typed'))
        }
        onPaste={async () =>
          setAddressInput(parseRecipientInput(await readClipboard(), 'pasted'))
        }
        onScan={() => setIsScanning(true)}
        onSubmit={saveContact}
      />
      {address && warning && (
        <RecipientWarningNotice
          address={address}
          warning={warning}
          isAcknowledged={isAcknowledged(warning)}
          onChange={value => setAcknowledged(warning, value)}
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
          getRequestError={getDuplicateError}
          onInput={setAddressInput}
          onClose={() => setIsScanning(false)}
        />
      )}
      <ConfirmationSheet
        {...sheetProps}
        title={t('contacts.discardTitle')}
        text={t('contacts.discardText')}
        confirmLabel={t('contacts.discard')}
        cancelLabel={t('contacts.keepEditing')}
      />
    </Screen>
  );
});
