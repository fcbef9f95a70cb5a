import type {Result} from '@app/core/result';

export type ServerUrlError =
  'empty' | 'tooLong' | 'notHttps' | 'hasCredentials' | 'hasQuery' | 'invalid';

const MAX_URL_LENGTH = 500;
const MAX_PORT = 65_535;

// React Native's `URL` is incomplete and does not validate, so these patterns do.
const SCHEME_PATTERN = /^([a-z][a-z0-9+.-]*):\/\//i;
const AUTHORITY_PATTERN =
  /^(?:[a-z0-9][a-z0-9-]*(?:\.[a-z0-9][a-z0-9-]*)*|\[[0-9a-f:]+\])(?::([1-9]\d*))?$/i;
const PATH_PATTERN = /^[\w\-.~%/:=+@]*$/;
const API_KEY_PATTERN = /^[!-~]{1,256}$/;

/** People paste the URL of an endpoint. The client appends these parts itself. */
const ENDPOINT_SUFFIX_PATTERNS = {
  node: /\/wallet(solidity)?(\/\w+)?$/,
  index: /\/v1(\/accounts(\/.*)?)?$/,
};

/** Returns the HTTPS base URL of a node or an index, with no trailing slash. */
export function parseServerUrl(
  text: string,
  server: 'node' | 'index',
): Result<string, ServerUrlError> {
  if (text.length > MAX_URL_LENGTH) {
    return {ok: false, error: 'tooLong'};
  }
  const url = text.trim();
  if (url === '') {
    return {ok: false, error: 'empty'};
  }
  const scheme = SCHEME_PATTERN.exec(url)?.[1] ?? 'https';
  if (scheme.toLowerCase() !== 'https') {
    return {ok: false, error: 'notHttps'};
  }
  const [authority = '', ...segments] = url
    .replace(SCHEME_PATTERN, '')
    .split('/');
  if (authority.includes('@')) {
    return {ok: false, error: 'hasCredentials'};
  }
  if (/[?#]/.test(url)) {
    return {ok: false, error: 'hasQuery'};
  }
  const path = segments
    .filter(segment => segment !== '')
    .map(segment => `/${segment}`)
    .join('');
  const match = AUTHORITY_PATTERN.exec(authority);
  if (!match || Number(match[1] ?? 0) > MAX_PORT || !PATH_PATTERN.test(path)) {
    return {ok: false, error: 'invalid'};
  }
  const basePath = path.replace(ENDPOINT_SUFFIX_PATTERNS[server], '');
  return {ok: true, value: `https://${authority.toLowerCase()}${basePath}`};
}

/** The key is optional, so blank text gives `undefined`. It must be a valid header value. */
export function parseApiKey(
  text: string,
): Result<string | undefined, 'invalid'> {
  const apiKey = text.trim();
  if (apiKey === '') {
    return {ok: true, value: undefined};
  }
  return API_KEY_PATTERN.test(apiKey)
    ? {ok: true, value: apiKey}
    : {ok: false, error: 'invalid'};
}
