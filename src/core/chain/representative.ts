import * as v from 'valibot';

/** A Super Representative or candidate; the node calls it a witness. */
export const representativeSchema = v.object({
  address: v.string(),
  /** Untrusted text that the candidate chose. */
  url: v.string(),
  voteCount: v.bigint(),
});
export type Representative = v.InferOutput<typeof representativeSchema>;
