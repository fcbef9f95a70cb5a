import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {StakingRoutes} from './staking-routes';

export type TabName = 'home' | 'history' | 'staking' | 'insights' | 'settings';

/** Parameters are serialisable, and never hold a mnemonic, key or passcode. */
export type RootRoutes = {
  Tabs: {tab?: TabName} | undefined;

  AddWallet: {method: 'create' | 'restore'};

  /** Asks for the passcode itself. */
  RevealPhrase: {walletId: string};

  ChangePasscode: undefined;

  Receive: undefined;

  /** `shouldScan` opens the scanner first. */
  Send:
    | {tokenId?: string; recipientAddress?: string; shouldScan?: boolean}
    | undefined;

  /** The review, authentication and broadcast of any operation. See `serializeIntent`. */
  Review: {serializedIntent: string};

  /** `entryId` selects one of several transfers in the transaction. */
  TransactionDetail: {txId: string; entryId?: string};

  Staking: NavigatorScreenParams<StakingRoutes>;
  StakingHistory: undefined;
  Asset: {tokenId: string};

  Tokens: undefined;

  Wallets: undefined;

  AddressScan: {walletId: string};

  Network: undefined;

  CustomNode: undefined;

  About: undefined;

  Licenses: undefined;

  /** `newAddress` opens the form for a new contact with that address. */
  Contacts: {newAddress?: string} | undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
