import {useState} from 'react';

import {useToast} from '@app/components/ui/use-toast';
import {useAuthentication} from '@app/hooks/use-authentication';
import {useStores} from '@app/hooks/use-stores';
import {getDefaultAddressName} from '@app/i18n/default-address-name';
import {t} from '@app/i18n/i18n';
import type {WalletDraft} from '@app/models/wallet-store';
import type {BiometricPrompt} from '@app/services/device/biometrics';

import {useSetup} from './setup-context';

/** The last step of the flow. A failure keeps everything that the user entered, so the step can be repeated. */
export function useWalletSaver() {
  const {session, wallets} = useStores();
  const {authenticateUser} = useAuthentication();
  const {showToast} = useToast();
  const {values, onWalletAdded} = useSetup();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  function createDraft(name: string): WalletDraft {
    const {mnemonic, isRestored} = values;
    return {
      mnemonic,
      isRestored,
      name,
      firstAddressName: getDefaultAddressName(0),
    };
  }

  /** Resolves false when `save` fails. */
  async function trackSave(save: () => Promise<void>): Promise<boolean> {
    setStatus('saving');
    try {
      await save();
      setStatus('idle');
      return true;
    } catch {
      setStatus('failed');
      return false;
    }
  }

  const saveFirstWallet = (
    passcode: string,
    biometricPrompt: BiometricPrompt | null,
  ) =>
    trackSave(() =>
      session.createFirstWallet(
        createDraft(values.name),
        passcode,
        biometricPrompt,
      ),
    );

  const saveAdditionalWallet = (name: string) =>
    trackSave(async () => {
      const authorization = await authenticateUser({
        reason: t('onboarding.addReason', {name}),
      });
      if (authorization === null) {
        return;
      }
      const {wallet, isDuplicate} = await wallets.addWallet(
        createDraft(name),
        authorization,
      );
      const messageKey = isDuplicate ? 'walletAlreadyPresent' : 'walletAdded';
      showToast(t(`onboarding.${messageKey}`, {name: wallet.name}));
      onWalletAdded?.();
    });

  return {
    isSaving: status === 'saving',
    hasSaveFailed: status === 'failed',
    saveFirstWallet,
    saveAdditionalWallet,
  };
}
