import type {IntentIssue} from './issue';
import type {TrackedTransaction} from './tracked-transaction';

/** After any of these, nothing can reach a block. */
export type SendFailure =
  /** `message` is the node's untrusted text. */
  | {status: 'refused'; code: string; message: string}
  | {status: 'feeRose'; reviewedFeeSun: bigint; currentFeeSun: bigint}
  | {status: 'energyRose'}
  | {status: 'invalid'; issue: IntentIssue}
  | {status: 'notSaved'}
  /** A node read or the signature failed. */
  | {status: 'error'; error: unknown};

export type SendResult =
  /** Stored and tracked. The node accepted it, or its outcome is unknown. */
  | {status: 'submitted'; txId: string}
  /** Nothing was signed, because the intent repeats `transaction`. */
  | {status: 'duplicate'; transaction: TrackedTransaction}
  | SendFailure;
