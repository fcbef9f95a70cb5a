import {createContext, use} from 'react';

import type {WalletDraft} from '@app/models/wallet-store';

/** What the user has entered so far. It exists only in the state of the mounted flow. */
export interface SetupValues extends Omit<WalletDraft, 'firstAddressName'> {
  passcode: string;
}

export const EMPTY_SETUP_VALUES: SetupValues = {
  mnemonic: '',
  name: '',
  isRestored: false,
  passcode: '',
};

export interface Setup {
  /** The first wallet sets the passcode. An additional one asks for it. */
  isFirstWallet: boolean;
  defaultWalletName: string;
  values: SetupValues;
  updateValues: (changes: Partial<SetupValues>) => void;
  /** Called after an additional wallet has been added. */
  onWalletAdded?: () => void;
}

export const SetupContext = createContext<Setup | null>(null);

export function useSetup(): Setup {
  const setup = use(SetupContext);
  if (setup === null) {
    throw new Error('useSetup was called outside SetupContext');
  }
  return setup;
}
