import * as v from 'valibot';

import {resourceSchema} from './account';

/** A pair of accounts has at most one unlocked and one locked delegation for each resource. */
export const delegationSchema = v.object({
  ownerAddress: v.string(),
  recipientAddress: v.string(),
  resource: resourceSchema,
  amountSun: v.bigint(),
  /** `null` without a lock. An expired lock keeps its time. */
  lockExpiryTimeMs: v.nullable(v.number()),
});
export type Delegation = v.InferOutput<typeof delegationSchema>;
