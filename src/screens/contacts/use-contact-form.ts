import {useState} from 'react';

import type {PaymentRequest} from '@app/core/payment-request';
import type {Contact, ContactFields} from '@app/core/recipients/contact';
import {parseRecipientInput} from '@app/core/recipients/recipient-input';
import {parseLabel} from '@app/core/text/label';
import {useAcknowledgements} from '@app/hooks/use-acknowledgements';
import {useLabeledAddresses} from '@app/hooks/use-address-label';
import {useLookalikeCheck} from '@app/hooks/use-recipient-check';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {getLabelErrorMessage} from '@app/i18n/label-error-message';
import {getRecipientInputError} from '@app/i18n/recipient-error-message';

/** The fields of a contact, their checks and the save. `newAddress` fills the address of a new contact. */
export function useContactForm(editedContact?: Contact, newAddress = '') {
  const {contacts: store} = useStores();
  const labeledAddresses = useLabeledAddresses();
  const initialLabel = editedContact?.label ?? '';
  const initialAddress = editedContact?.address ?? newAddress;
  const [labelText, setLabelText] = useState(initialLabel);
  const [addressInput, setAddressInput] = useState(() =>
    parseRecipientInput(initialAddress, 'typed'),
  );
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>(
    'idle',
  );
  const [duplicateLabel, setDuplicateLabel] = useState<string | null>(null);

  function getDuplicateError(request: PaymentRequest): string | null {
    const entry = labeledAddresses.get(request.address);
    // During the save, the entry is the new contact itself.
    return entry &&
      request.address !== editedContact?.address &&
      saveStatus !== 'saving'
      ? t(`contacts.duplicateAddress.${entry.kind}`, {label: entry.label})
      : null;
  }

  const addressError = getRecipientInputError(addressInput, getDuplicateError);
  const address =
    addressError === null ? addressInput.request?.address : undefined;
  const lookalikeCheck = useLookalikeCheck(address);
  const {imitated} = lookalikeCheck;
  const warning = imitated && ({code: 'lookalike', imitated} as const);
  const {isAcknowledged, setAcknowledged} = useAcknowledgements(address ?? '');
  const isAddressAccepted =
    !lookalikeCheck.isPending && (warning === null || isAcknowledged(warning));
  const label = parseLabel(labelText);
  const fields: ContactFields | null =
    label.ok && address && isAddressAccepted
      ? {label: label.value, address}
      : null;

  function getLabelError(): string | null {
    if (duplicateLabel !== null) {
      return t('contacts.duplicateLabel', {label: duplicateLabel});
    }
    return label.ok || labelText === ''
      ? null
      : getLabelErrorMessage(label.error);
  }

  function changeLabel(text: string) {
    setLabelText(text);
    setDuplicateLabel(null);
  }

  /** Resolves true once the contact is saved. */
  async function saveContact(): Promise<boolean> {
    if (fields === null || saveStatus === 'saving') {
      return false;
    }
    setSaveStatus('saving');
    try {
      const conflict = await store.saveContact(fields, editedContact);
      if (conflict) {
        setSaveStatus('idle');
        setDuplicateLabel(conflict.existingContact.label);
      }
      return !conflict;
    } catch {
      setSaveStatus('failed');
      return false;
    }
  }

  return {
    labelText,
    labelError: getLabelError(),
    addressText: addressInput.text,
    addressError,
    address,
    lookalikeCheck,
    warning,
    hasChanges:
      labelText !== initialLabel || addressInput.text !== initialAddress,
    canSave: fields !== null,
    saveStatus,
    changeLabel,
    setAddressInput,
    getDuplicateError,
    isAcknowledged,
    setAcknowledged,
    saveContact,
  };
}
