import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Resource} from '@app/core/chain/account';

/** The order or filter of the list on the Vote screen. */
export type RepresentativeView = 'rank' | 'apr' | 'selected';

export type StakingRoutes = {
  /** `amountText` is in TRX. */
  Stake: {resource: Resource; amountText: string} | undefined;
  Unstake: undefined;
  StakePlanner: undefined;
  Vote: {view: RepresentativeView} | undefined;
  Delegations: undefined;
  DelegateRecipient: undefined;
  DelegateAmount: {recipientAddress: string};
  Undelegate: {recipientAddress: string; resource: Resource};
};

export type StakingScreenProps<Name extends keyof StakingRoutes> =
  NativeStackScreenProps<StakingRoutes, Name>;
