import {isValidAddress} from './address';
import {MAX_UINT256} from './chain/abi';
import {
  type AddressError,
  extractAddress,
  parseAddress,
} from './recipients/address-input';
import type {Result} from './result';
import {stripInvisibleCharacters} from './text/invisible-characters';
import {TRX} from './tokens/token';
import {isMemoTooLong, normalizeMemo} from './transaction/memo';

/** The limit for a pasted recipient and for a QR payload, in UTF-16 code units. */
const MAX_PAYMENT_REQUEST_LENGTH = 2048;

export interface PaymentRequest {
  address: string;
  /** The requested token. The caller rejects a contract that it does not know. */
  contractAddress?: string;
  /** Set when the request names TRX. A request that names no asset never defaults to it. */
  isNativeCoin?: true;
  /** In whole units, with a decimal point. */
  amountText?: string;
  amountBaseUnits?: bigint;
  memo?: string;
}

export type PaymentRequestError =
  | AddressError
  | 'empty'
  | 'tooLong'
  | 'otherNetwork'
  | 'unsupportedFormat'
  | 'webLink'
  | 'malformedRequest'
  | 'repeatedParameter'
  | 'invalidContract'
  | 'invalidAmount'
  | 'memoTooLong';

type ParseResult<Value> = Result<Value, PaymentRequestError>;
type QueryParameters = ReadonlyMap<string, string>;

const TRON_URI_PATTERN = /^(?:tron:(?:\/\/)?)?([^\s?:/.]+)(?:\?(.*))?$/i;
const TRUST_LINK_PATTERN =
  /^(?:(?:https:\/\/)?link\.trustwallet\.com\/|trust:\/\/)send\?(.*)$/i;
/** 195 is TRON's coin type. `_t` introduces a token contract. */
const TRUST_ASSET_PATTERN = /^c195(?:_t(.*))?$/;
const OTHER_NETWORK_PATTERN =
  /^(bitcoin|bitcoincash|bnb|dogecoin|litecoin|monero|ripple|solana|ton):\S/i;
const WEB_LINK_PATTERN = /^(https?:\/\/|www\.|[\w-]+(\.[\w-]+)+[/?])/i;
const UNSUPPORTED_PATTERN = /^([a-z][\w+.-]*:\/\/|wc:|[{[])/i;

/** Returns `null` for a malformed percent escape. */
function decodeComponent(text: string): string | null {
  try {
    return decodeURIComponent(text.replace(/\+/g, ' '));
  } catch {
    return null;
  }
}

/** The names in the result are lower case. React Native's URLSearchParams is incomplete. */
function parseQuery(query: string): ParseResult<QueryParameters> {
  const parameters = new Map<string, string>();
  for (const pair of query.split('&').filter(text => text !== '')) {
    const [encodedName = '', ...valueParts] = pair.split('=');
    const name = decodeComponent(encodedName)?.toLowerCase();
    const value = decodeComponent(valueParts.join('='));
    if (name === undefined || value === null) {
      return {ok: false, error: 'malformedRequest'};
    }
    if (parameters.has(name)) {
      return {ok: false, error: 'repeatedParameter'};
    }
    parameters.set(name, value);
  }
  return {ok: true, value: parameters};
}

/** Checks the fields that every format shares. An empty amount or memo counts as absent. */
function validateRequest(request: PaymentRequest): ParseResult<PaymentRequest> {
  const {address, contractAddress, amountText} = request;
  const memo = normalizeMemo(request.memo ?? '');
  const addressResult = parseAddress(address);
  if (!addressResult.ok) {
    return addressResult;
  }
  if (contractAddress !== undefined && !isValidAddress(contractAddress)) {
    return {ok: false, error: 'invalidContract'};
  }
  if (amountText && !/^\d{1,78}(\.\d{1,78})?$/.test(amountText)) {
    return {ok: false, error: 'invalidAmount'};
  }
  if (isMemoTooLong(memo)) {
    return {ok: false, error: 'memoTooLong'};
  }
  return {
    ok: true,
    value: {
      ...request,
      amountText: amountText || undefined,
      memo: memo || undefined,
    },
  };
}

/** The form of imToken: `value` is in base units, and the token's own decimals apply. */
function parseContractUri(
  request: PaymentRequest,
  value: string | undefined,
): ParseResult<PaymentRequest> {
  if (!value) {
    return validateRequest(request);
  }
  if (!/^\d+$/.test(value) || BigInt(value) > MAX_UINT256) {
    return {ok: false, error: 'invalidAmount'};
  }
  return validateRequest({...request, amountBaseUnits: BigInt(value)});
}

function parseTronUri(
  address: string,
  parameters: QueryParameters,
): ParseResult<PaymentRequest> {
  const token = parameters.get('token');
  const contractAddress = parameters.get('contractaddress');
  const amountText = parameters.get('amount');
  const memo = parameters.get('memo');
  if (contractAddress !== undefined) {
    // Beside `contractAddress`, `amount` may be in whole or base units, so it is dropped.
    return token === undefined
      ? parseContractUri(
          {address, contractAddress, memo},
          parameters.get('value'),
        )
      : {ok: false, error: 'repeatedParameter'};
  }
  return token?.toUpperCase() === TRX.id
    ? validateRequest({address, isNativeCoin: true, amountText, memo})
    : validateRequest({address, contractAddress: token, amountText, memo});
}

function parseTrustLink(
  parameters: QueryParameters,
): ParseResult<PaymentRequest> {
  const asset = parameters.get('asset');
  const address = parameters.get('address');
  if (!asset || !address) {
    return {ok: false, error: 'malformedRequest'};
  }
  const assetMatch = TRUST_ASSET_PATTERN.exec(asset);
  if (assetMatch === null) {
    return {ok: false, error: 'otherNetwork'};
  }
  const [, contractAddress] = assetMatch;
  return validateRequest({
    address,
    contractAddress,
    isNativeCoin: contractAddress === undefined ? true : undefined,
    amountText: parameters.get('amount'),
    memo: parameters.get('memo'),
  });
}

function getFormatError(text: string): PaymentRequestError | null {
  if (/^ethereum:/i.test(text)) {
    return 'evmAddress';
  }
  if (OTHER_NETWORK_PATTERN.test(text)) {
    return 'otherNetwork';
  }
  if (WEB_LINK_PATTERN.test(text)) {
    return 'webLink';
  }
  if (UNSUPPORTED_PATTERN.test(text)) {
    return 'unsupportedFormat';
  }
  // Taking only the address from such text would silently drop its amount or memo.
  return /\?\w+=/.test(text) ? 'malformedRequest' : null;
}

/** Parses a typed, pasted or scanned recipient. It makes no request and opens no link. */
export function parsePaymentRequest(
  rawText: string,
): ParseResult<PaymentRequest> {
  if (rawText.length > MAX_PAYMENT_REQUEST_LENGTH) {
    return {ok: false, error: 'tooLong'};
  }
  const text = stripInvisibleCharacters(rawText).trim();
  if (text === '') {
    return {ok: false, error: 'empty'};
  }

  const [, trustQuery] = TRUST_LINK_PATTERN.exec(text) ?? [];
  if (trustQuery !== undefined) {
    const parameters = parseQuery(trustQuery);
    return parameters.ok ? parseTrustLink(parameters.value) : parameters;
  }

  const [, address, query] = TRON_URI_PATTERN.exec(text) ?? [];
  if (address && (query !== undefined || /^tron:/i.test(text))) {
    const parameters = parseQuery(query ?? '');
    return parameters.ok ? parseTronUri(address, parameters.value) : parameters;
  }

  const formatError = getFormatError(text);
  if (formatError !== null) {
    return {ok: false, error: formatError};
  }
  const result = extractAddress(text);
  return result.ok ? {ok: true, value: {address: result.value}} : result;
}
