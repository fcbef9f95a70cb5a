export interface ContractCall {
  ownerAddress: string;
  contractAddress: string;
  /** The selector and the ABI-encoded arguments. */
  dataHex: string;
}

/** The result of a dry run. `energyUsed` includes the dynamic penalty. */
export type ContractCallResult =
  | {
      status: 'succeeded';
      returnDataHex: string;
      energyUsed: bigint;
      logCount: number;
    }
  | {status: 'reverted'; returnDataHex: string}
  | {status: 'contractMissing'}
  /** A virtual machine exception, such as the node's CPU time limit. */
  | {status: 'aborted'; message: string};
