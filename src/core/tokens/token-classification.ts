import * as v from 'valibot';

import type {NetworkId} from '@app/core/chain/network';

import {type SpamReason, findSpamReason} from './spam';
import {TRX, type Token} from './token';
import {sanitizeToken, truncateToken} from './token-text';
import {findVerifiedToken} from './verified-tokens';

export const tokenOverrideSchema = v.picklist(['show', 'hide']);
export type TokenOverride = v.InferOutput<typeof tokenOverrideSchema>;

/** A token whose `symbol` and `name` are safe to display. */
export interface ClassifiedToken extends Token {
  /** An override changes `isHidden`, never `status`. */
  status: 'verified' | 'unverified' | 'spam';
  spamReason: SpamReason | null;
  isHidden: boolean;
}

type Inspection = Token & Pick<ClassifiedToken, 'spamReason'>;

/** A portfolio classifies thousands of unchanged tokens again with each batch of new ones. */
const inspections = new WeakMap<Token, Inspection>();

function inspectToken(token: Token): Inspection {
  let inspection = inspections.get(token);
  if (inspection === undefined) {
    const sanitizedToken = sanitizeToken(token);
    inspection = {
      ...truncateToken(sanitizedToken),
      spamReason: findSpamReason(sanitizedToken),
    };
    inspections.set(token, inspection);
  }
  return inspection;
}

/** For a verified contract, the bundled metadata replaces that of `token`. */
export function classifyToken(
  networkId: NetworkId,
  token: Token,
  override?: TokenOverride,
): ClassifiedToken {
  const verifiedToken = findVerifiedToken(networkId, token.id);
  if (verifiedToken) {
    return {
      ...verifiedToken,
      status: 'verified',
      spamReason: null,
      isHidden: override === 'hide' && token.id !== TRX.id,
    };
  }
  const inspection = inspectToken(token);
  const isSpam = inspection.spamReason !== null;
  return {
    ...inspection,
    status: isSpam ? 'spam' : 'unverified',
    isHidden: override ? override === 'hide' : isSpam,
  };
}
