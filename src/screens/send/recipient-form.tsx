import BookUser from 'lucide-react-native/icons/book-user';
import {observer} from 'mobx-react-lite';
import {type ReactNode, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {LookalikeNotice} from '@app/components/checks/lookalike-notice';
import {AddressField} from '@app/components/send/address-field';
import {AddressPanel} from '@app/components/send/address-panel';
import {RecipientList} from '@app/components/send/recipient-list';
import {Button} from '@app/components/ui/button';
import {EmptyState} from '@app/components/ui/empty-state';
import {Screen} from '@app/components/ui/screen';
import type {PaymentRequest} from '@app/core/payment-request';
import {
  type LabeledAddress,
  searchAddresses,
} from '@app/core/recipients/labeled-address';
import {
  type RecipientInput,
  parseRecipientInput,
} from '@app/core/recipients/recipient-input';
import {useAccount} from '@app/hooks/use-account';
import {useClipboardReader} from '@app/hooks/use-clipboard-reader';
import {useLookalikeCheck} from '@app/hooks/use-recipient-check';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {getRecipientInputError} from '@app/i18n/recipient-error-message';
import {SPACING} from '@app/theme/metrics';

import {AddressScanner} from './address-scanner';

interface RecipientFormProps {
  header: ReactNode;
  /** Start with `EMPTY_RECIPIENT_INPUT`. */
  input: RecipientInput;
  onChangeInput: (input: RecipientInput) => void;
  /** A rule beyond the built-in one, which refuses the selected address. */
  getRequestError?: (request: PaymentRequest) => string | null;
  onContinue: (request: PaymentRequest) => void;
  shouldScanFirst?: boolean;
  /** Shown below an accepted recipient. */
  children?: ReactNode;
}

/** A whole screen for choosing a recipient: typed, pasted, scanned or picked from a list. */
export const RecipientForm = observer(
  ({
    header,
    input,
    onChangeInput,
    getRequestError,
    onContinue,
    shouldScanFirst = false,
    children,
  }: RecipientFormProps) => {
    const {addressDirectory} = useStores();
    const senderAddress = useSelectedAddress().base58;
    const readClipboard = useClipboardReader();
    const [isScanning, setIsScanning] = useState(shouldScanFirst);

    const getRecipientError = (request: PaymentRequest) =>
      request.address === senderAddress
        ? t('send.recipient.isSender')
        : (getRequestError?.(request) ?? null);
    const error = getRecipientInputError(input, getRecipientError);
    const request = error === null ? input.request : null;

    // The fee depends on the recipient's account, so its request starts here.
    useAccount(request?.address ?? senderAddress, {isCacheOnly: !request});

    const {imitated} = useLookalikeCheck(request?.address);

    const findMatches = (entries: readonly LabeledAddress[]) =>
      input.request
        ? []
        : searchAddresses(entries, input.text).filter(
            ({address}) => address !== senderAddress,
          );
    const contacts = findMatches(addressDirectory.contacts);
    const ownAddresses = findMatches(addressDirectory.ownAddresses);
    const hasMatches = contacts.length + ownAddresses.length > 0;
    const isSearching = hasMatches && input.text !== '';

    const submitRecipient = () => {
      if (request) {
        Keyboard.dismiss();
        onContinue(request);
      }
    };
    const fillField = (text: string) => {
      Keyboard.dismiss();
      onChangeInput(parseRecipientInput(text, 'pasted'));
    };

    const form = (
      <View style={styles.form}>
        <AddressField
          label={t('send.recipient.label')}
          placeholder={t('send.recipient.placeholder')}
          text={input.text}
          error={isSearching ? null : error}
          onChangeText={text =>
            onChangeInput(parseRecipientInput(text, 'typed'))
          }
          onPaste={async () => fillField(await readClipboard())}
          onScan={() => setIsScanning(true)}
          onSubmit={submitRecipient}
        />
        {request && imitated && (
          <LookalikeNotice
            address={request.address}
            imitated={imitated}
            onUseKnown={() => fillField(imitated.address)}
          />
        )}
        {request && !imitated && (
          <AddressPanel
            address={request.address}
            entry={addressDirectory.entriesByAddress.get(request.address)}
          />
        )}
        {request && children}
        {input.text === '' && !hasMatches && (
          <EmptyState
            icon={BookUser}
            title={t('send.recipient.emptyTitle')}
            text={t('send.recipient.emptyText')}
          />
        )}
      </View>
    );

    return (
      <Screen
        layout="list"
        header={header}
        footer={
          <Button
            label={t('common.continue')}
            isDisabled={!request}
            onPress={submitRecipient}
          />
        }>
        <RecipientList
          header={form}
          contacts={contacts}
          ownAddresses={ownAddresses}
          onSelect={fillField}
        />
        {isScanning && (
          <AddressScanner
            getRequestError={getRecipientError}
            onInput={onChangeInput}
            onClose={() => setIsScanning(false)}
          />
        )}
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  form: {gap: SPACING.md, paddingVertical: SPACING.xs},
});
