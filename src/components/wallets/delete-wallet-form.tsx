import {useState} from 'react';

import {Button} from '@app/components/ui/button';
import {Checkbox} from '@app/components/ui/checkbox';
import {Notice} from '@app/components/ui/notice';
import {Text} from '@app/components/ui/text';
import type {Wallet} from '@app/core/keys/wallet';
import {t} from '@app/i18n/i18n';

interface DeleteWalletFormProps {
  wallet: Wallet;
  isLastWallet: boolean;
  onDelete: () => void;
  onReveal: () => void;
}

/** Names what is lost, and enables the deletion once the user confirms a backup. */
export function DeleteWalletForm({
  wallet: {addresses, wordCount},
  isLastWallet,
  onDelete,
  onReveal,
}: DeleteWalletFormProps) {
  const [hasBackup, setHasBackup] = useState(false);
  return (
    <>
      <Text color="textSecondary">
        {t('wallets.delete.text', {count: addresses.length})}
        {isLastWallet && ` ${t('wallets.delete.lastWallet')}`}
      </Text>
      <Notice
        tone="warning"
        title={t('wallets.delete.warningTitle')}
        text={t('wallets.delete.warningText', {wordCount})}
      />
      <Checkbox
        label={t('wallets.delete.acknowledgement')}
        isChecked={hasBackup}
        onChange={setHasBackup}
      />
      <Button
        label={t('wallets.menu.delete')}
        variant="destructive"
        isDisabled={!hasBackup}
        onPress={onDelete}
      />
      <Button
        label={t('wallets.menu.reveal')}
        variant="text"
        size="medium"
        onPress={onReveal}
      />
    </>
  );
}
