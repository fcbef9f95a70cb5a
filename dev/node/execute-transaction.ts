import type {ChainState} from './chain-state';
import type {DecodedTransaction} from './decode-transaction';
import {applyDelegate, applyUndelegate} from './delegation-operations';
import {type ExecutionContext, burnTrx} from './execution-context';
import type {NodeOperation} from './node-operation';
import {Refusal, assertValid} from './refusal';
import {addUsage, getAvailableAmount} from './resources';
import {
  applyCancelUnstakes,
  applyClaim,
  applyStake,
  applyUnstake,
  applyVote,
  applyWithdraw,
} from './stake-operations';
import {type Execution, createEmptyExecution} from './transaction-index';
import {applyContractCall, applyTransfer} from './transfer-operations';

const RESULT_BYTE_COUNT = 64;
const SIGNATURE_BYTE_COUNT = 65;

function chargeFee(context: ExecutionContext, feeSun: bigint): void {
  if (context.owner.balanceSun < feeSun) {
    throw new Refusal('BANDWITH_ERROR', 'Account resource insufficient error.');
  }
  burnTrx(context, feeSun);
}

/** The first of `pools` that covers all of `amount` pays. If none does, `feeSun` is burned. */
function chargeBandwidth(
  context: ExecutionContext,
  pools: ('bandwidth' | 'freeBandwidth')[],
  amount: bigint,
  feeSun: bigint,
): void {
  const {state, owner, execution} = context;
  const pool = pools.find(
    name => getAvailableAmount(state, owner, name) >= amount,
  );
  if (pool === undefined) {
    chargeFee(context, feeSun);
    execution.bandwidthFeeSun = feeSun;
  } else {
    addUsage(state, owner, pool, amount);
    execution.bandwidthUsed = amount;
  }
}

function chargeTransactionSize(
  context: ExecutionContext,
  {txId, byteCount, signatures}: DecodedTransaction,
  operation: NodeOperation,
): void {
  const {accounts, parameters} = context.state;
  const size = BigInt(byteCount + RESULT_BYTE_COUNT);
  if (
    operation.type !== 'transfer' ||
    accounts.has(operation.recipientAddress)
  ) {
    const feeSun = size * parameters.getTransactionFee;
    chargeBandwidth(context, ['bandwidth', 'freeBandwidth'], size, feeSun);
    return;
  }
  const unsignedSize = byteCount - signatures.length * SIGNATURE_BYTE_COUNT;
  if (unsignedSize > parameters.getMaxCreateAccountTxSize) {
    throw new Refusal(
      'TOO_BIG_TRANSACTION_ERROR',
      `Too big new account transaction, TxId ${txId}, the size is ${unsignedSize} bytes, maxTxSize ${parameters.getMaxCreateAccountTxSize}`,
    );
  }
  const amount = size * parameters.getCreateNewAccountBandwidthRate;
  chargeBandwidth(
    context,
    ['bandwidth'],
    amount,
    parameters.getCreateAccountFee,
  );
}

function applyOperation(
  context: ExecutionContext,
  operation: NodeOperation,
  feeLimitSun: bigint,
): void {
  switch (operation.type) {
    case 'transfer':
      return applyTransfer(context, operation);
    case 'contractCall':
      return applyContractCall(context, operation, feeLimitSun);
    case 'stake':
      return applyStake(context, operation);
    case 'unstake':
      return applyUnstake(context, operation);
    case 'cancelUnstakes':
      return applyCancelUnstakes(context);
    case 'withdraw':
      return applyWithdraw(context);
    case 'delegate':
      return applyDelegate(context, operation);
    case 'undelegate':
      return applyUndelegate(context, operation);
    case 'vote':
      return applyVote(context, operation);
    case 'claim':
      return applyClaim(context);
  }
}

/**
 * Charges the fees in java-tron's order and applies the operation, or throws a
 * `Refusal` and changes nothing. It shares no arithmetic with the app, so a
 * test can compare the app's estimate with it.
 */
export function executeTransaction(
  state: ChainState,
  transaction: DecodedTransaction,
  operation: NodeOperation,
): Execution {
  const {ownerAddress} = operation;
  const account = state.accounts.get(ownerAddress);
  assertValid(
    account !== undefined,
    `account [${ownerAddress}] does not exist`,
  );
  const context = {
    state,
    owner: structuredClone(account),
    execution: createEmptyExecution(),
  };
  chargeTransactionSize(context, transaction, operation);
  if (transaction.signatures.length > 1) {
    chargeFee(context, state.parameters.getMultiSignFee);
  }
  if (transaction.raw.data.length > 0) {
    chargeFee(context, state.parameters.getMemoFee);
  }
  applyOperation(context, operation, transaction.raw.feeLimit);
  Object.assign(account, context.owner);
  return context.execution;
}
