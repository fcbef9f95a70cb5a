/** A `Transfer` or `Approval` event. For an approval, the recipient is the spender. */
export interface TokenLog {
  type: 'Transfer' | 'Approval';
  contractAddress: string;
  senderAddress: string;
  recipientAddress: string;
  amountBaseUnits: bigint;
}

export type ContractResult =
  | {
      status: 'succeeded';
      returnDataHex: string;
      energyUsed?: bigint;
      logs?: TokenLog[];
      /** Changes the contract's state. A dry run and a failed transaction never call it. */
      commit?: () => void;
    }
  | {status: 'reverted'; returnDataHex?: string; energyUsed?: bigint}
  /** A virtual machine exception, such as the CPU time limit. */
  | {status: 'aborted'; message: string};

/** A contract's code. `dataHex` is the selector and the arguments, with no prefix. */
export type ContractHandler = (
  dataHex: string,
  callerAddress: string,
) => ContractResult;

const DEFAULT_ENERGY_USED = 613n;

export function getEnergyUsed(result: {energyUsed?: bigint}): bigint {
  return result.energyUsed ?? DEFAULT_ENERGY_USED;
}
