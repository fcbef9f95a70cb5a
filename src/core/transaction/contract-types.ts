import type {TransactionIntent} from './intent';

/**
 * The protocol's `ContractType` of each intent. The numbers are repeated here
 * so that a permission check at launch does not load the protobuf runtime.
 */
export const CONTRACT_TYPES: Record<TransactionIntent['type'], number> = {
  transfer: 1,
  vote: 4,
  claim: 13,
  tokenTransfer: 31,
  stake: 54,
  unstake: 55,
  withdraw: 56,
  delegate: 57,
  undelegate: 58,
  cancelUnstakes: 59,
};
