import {shortenAddress} from '@app/core/address';
import type {Representative} from '@app/core/chain/representative';

const MAX_HOST_LENGTH = 64;

/** The scheme is optional. Text before `@` is user information, not the host. */
const HOST_PATTERN =
  /^(?:https?:\/\/)?(?:[^/?#\\]*@)?(?:www\.)?([a-z0-9.-]+)(?::\d+)?(?:[/?#]|$)/;

/**
 * The host of the representative's URL, or its shortened address if the URL
 * has no ASCII host. Anyone can register any URL, so the name proves nothing.
 */
export function getRepresentativeName({
  address,
  url,
}: Pick<Representative, 'address' | 'url'>): string {
  const host = HOST_PATTERN.exec(url.trim().toLowerCase())?.[1];
  return host && host.length <= MAX_HOST_LENGTH
    ? host
    : shortenAddress(address);
}
