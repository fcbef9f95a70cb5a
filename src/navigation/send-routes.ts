import type {CompositeScreenProps} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {RootScreenProps} from './root-routes';

export type SendRoutes = {
  SendAsset: undefined;
  SendRecipient: {shouldScan?: boolean} | undefined;
  SendAmount: {recipientAddress: string; tokenId: string};
};

export type SendScreenProps<Name extends keyof SendRoutes> =
  CompositeScreenProps<
    NativeStackScreenProps<SendRoutes, Name>,
    RootScreenProps<'Send'>
  >;
