import {MAINNET_ID} from '@app/core/chain/network';
import blocklist from '@assets/tokens/spam-blocklist.json';

import type {Token} from './token';
import {foldText} from './token-text';
import {getVerifiedTokens} from './verified-tokens';

export type SpamReason =
  | {type: 'imitation'; imitatedSymbol: string}
  | {type: 'blocklist' | 'link' | 'keyword'};

const BLOCKED_CONTRACTS = new Set(
  blocklist.contracts.map(contract => contract.address),
);
const BLOCKED_NAME_PATTERN = new RegExp(
  blocklist.namePatterns.map(({pattern}) => pattern).join('|'),
);

/** A URL scheme, a domain name, an obfuscated domain name or a messenger handle. */
const LINK_PATTERN =
  /:\/\/|\bwww\b|[a-z0-9]\.[a-z]{2}|(?:\. |\[\.\]|\(\.\)| dot )(?:com|net|org|io|xyz)\b|@\w{3}/;

/** Reduces folded text to a form that is equal for texts that look alike. */
function computeSkeleton(foldedText: string): string {
  return foldedText
    .replace(/^\$(?=usd|trx)/, '')
    .replace(/[1l|]/g, 'i')
    .replace(/0/g, 'o')
    .replace(/[5$]/g, 's')
    .replace(/[^a-z0-9]/g, '');
}

const KEYWORD_SKELETONS = ['claim', 'airdrop'].map(computeSkeleton);

/** Mainnet's names are the ones worth imitating, on every network. */
const VERIFIED_TOKENS = getVerifiedTokens(MAINNET_ID);
const VERIFIED_SYMBOLS_BY_SKELETON = new Map([
  ['tether', 'USDT'],
  ['tetherusdt', 'USDT'],
  ...VERIFIED_TOKENS.flatMap(({symbol, name}) =>
    [symbol, name].map(
      text => [computeSkeleton(foldText(text)), symbol] as const,
    ),
  ),
]);

function findVerifiedSymbol(foldedText: string): string | undefined {
  return VERIFIED_SYMBOLS_BY_SKELETON.get(computeSkeleton(foldedText));
}

/** No homoglyph table is complete, so one character outside ASCII matches any letter. */
function findSymbolByWildcard(foldedSymbol: string): string | undefined {
  const index = foldedSymbol.search(/[^ -~]/);
  const omitIndex = (text: string) =>
    text.slice(0, index) + text.slice(index + 1);
  return index === -1
    ? undefined
    : VERIFIED_TOKENS.find(
        ({symbol}) =>
          symbol.length === foldedSymbol.length &&
          omitIndex(symbol.toLowerCase()) === omitIndex(foldedSymbol),
      )?.symbol;
}

/** A symbol with a suffix (`USDT.a`) is an imitation, but one with a prefix (`stUSDT`) is not. */
function findImitatedSymbol(symbol: string, name: string): string | undefined {
  return (
    findVerifiedSymbol(symbol.replace(/trc-?20/, '')) ??
    findSymbolByWildcard(symbol) ??
    findVerifiedSymbol(symbol.replace(/[ .(_-].*/, '')) ??
    findVerifiedSymbol(name.replace(/\(.*|trc-?20/, ''))
  );
}

/** `token` is unverified and sanitized. Returns `null` when it is not spam. */
export function findSpamReason(token: Token): SpamReason | null {
  const symbol = foldText(token.symbol);
  const name = foldText(token.name);
  const text = `${symbol} ${name}`;

  const imitatedSymbol = findImitatedSymbol(symbol, name);
  if (imitatedSymbol !== undefined) {
    return {type: 'imitation', imitatedSymbol};
  }
  if (BLOCKED_CONTRACTS.has(token.id) || BLOCKED_NAME_PATTERN.test(text)) {
    return {type: 'blocklist'};
  }
  if (LINK_PATTERN.test(text)) {
    return {type: 'link'};
  }
  const skeletons = [symbol, name].map(computeSkeleton).join(' ');
  return KEYWORD_SKELETONS.some(keyword => skeletons.includes(keyword))
    ? {type: 'keyword'}
    : null;
}
