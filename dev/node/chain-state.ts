import type {Resource} from '@app/core/chain/account';
import type {Delegation} from '@app/core/chain/delegation';

import {type AccountState, createAccountState} from './account-state';
import type {BlockSchedule} from './block-schedule';
import type {ContractHandler} from './contract';
import {
  type RepresentativeState,
  createRepresentatives,
} from './representatives';
import type {TokenContract} from './token-contract';
import {TransactionIndex} from './transaction-index';

/** Mainnet's values, under the keys of `getchainparameters`. */
const DEFAULT_PARAMETERS = {
  getMaintenanceTimeInterval: 21_600_000n,
  getCreateAccountFee: 100_000n,
  getTransactionFee: 1000n,
  getWitnessPayPerBlock: 8_000_000n,
  getCreateNewAccountFeeInSystemContract: 1_000_000n,
  getCreateNewAccountBandwidthRate: 1n,
  getEnergyFee: 100n,
  getTotalEnergyCurrentLimit: 180_000_000_000n,
  getMultiSignFee: 1_000_000n,
  getForbidTransferToContract: 0n,
  getWitness127PayPerBlock: 128_000_000n,
  getMaxFeeLimit: 15_000_000_000n,
  getAllowNewResourceModel: 0n,
  getFreeNetLimit: 600n,
  getTotalNetLimit: 43_200_000_000n,
  getMemoFee: 1_000_000n,
  getUnfreezeDelayDays: 14n,
  getMaxDelegateLockPeriod: 864_000n,
  getMaxCreateAccountTxSize: 1000n,
};

export type NodeParameters = typeof DEFAULT_PARAMETERS;

/** Everything that the fake node knows. */
export class ChainState {
  readonly accounts = new Map<string, AccountState>();
  readonly contracts = new Map<string, ContractHandler>();
  readonly tokens = new Map<string, TokenContract>();
  readonly index = new TransactionIndex();
  readonly parameters: NodeParameters = {...DEFAULT_PARAMETERS};
  /** The whole network's stake, in TRX. It does not follow the accounts' stake. */
  readonly totalWeights: Record<Resource, bigint> = {
    bandwidth: 26_800_000_000n,
    energy: 19_000_000_000n,
  };
  delegations: Delegation[] = [];
  /** Ordered by votes, descending. */
  representatives: RepresentativeState[] = createRepresentatives(130);

  constructor(readonly blocks: BlockSchedule) {}

  /** Returns the account of `address`, which it creates if necessary. */
  activateAccount(address: string): AccountState {
    const account =
      this.accounts.get(address) ??
      createAccountState(address, this.blocks.getHeadTimeMs());
    this.accounts.set(address, account);
    return account;
  }

  getDelegatedOutSun(address: string, resource: Resource): bigint {
    return this.sumDelegations('ownerAddress', address, resource);
  }

  getDelegatedInSun(address: string, resource: Resource): bigint {
    return this.sumDelegations('recipientAddress', address, resource);
  }

  private sumDelegations(
    party: 'ownerAddress' | 'recipientAddress',
    address: string,
    resource: Resource,
  ): bigint {
    return this.delegations
      .filter(row => row[party] === address && row.resource === resource)
      .reduce((total, row) => total + row.amountSun, 0n);
  }
}
