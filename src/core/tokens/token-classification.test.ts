import fc from 'fast-check';

import {MAINNET_ID, NILE_ID} from '@app/core/chain/network';
import {findPricedToken} from '@app/core/prices/price-feeds';
import blocklist from '@assets/tokens/spam-blocklist.json';

import {type TokenOverride, classifyToken} from './token-classification';

const USDT_ADDRESS = 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t';
const UNKNOWN_ADDRESS = 'TKWJdrQkqHisa1X8HUdHEfREvTzw4pMAaY';

function classifyTokenText(
  symbol: string,
  name: string,
  override?: TokenOverride,
) {
  const token = {id: UNKNOWN_ADDRESS, symbol, name, decimals: 6};
  return classifyToken(MAINNET_ID, token, override);
}

describe('classifyToken', () => {
  test('bundled metadata replaces what the node reports for a verified contract', () => {
    const token = {id: USDT_ADDRESS, symbol: 'X', name: 'claim', decimals: 18};

    expect(classifyToken(MAINNET_ID, token)).toMatchObject({
      symbol: 'USDT',
      decimals: 6,
      status: 'verified',
    });
  });

  test('a mainnet contract is not verified on another network', () => {
    const token = {id: USDT_ADDRESS, symbol: 'ABC', name: 'Abc', decimals: 6};

    expect(classifyToken(NILE_ID, token).status).toBe('unverified');
  });

  test('fault 21: the symbol USDT on another contract is hidden', () => {
    expect(classifyTokenText('USDT', 'Tether USD').isHidden).toBe(true);
  });

  test('fault 21: the symbol USDT on another contract has no price', () => {
    expect(findPricedToken(MAINNET_ID, UNKNOWN_ADDRESS)).toBeUndefined();
  });

  test.each([
    ['lower case', 'usdt', 'Coin'],
    ['Cyrillic letters', 'U\u0405D\u0422', 'Coin'],
    ['a Greek letter', 'USD\u03a4', 'Coin'],
    ['full-width letters', 'ＵＳＤＴ', 'Coin'],
    ['mathematical letters', '𝐔𝐒𝐃𝐓', 'Coin'],
    ['an accent', 'ÚSDT', 'Coin'],
    ['a digit', 'U5DT', 'Coin'],
    ['the tugrik sign', 'USD₮', 'Coin'],
    ['a zero-width space', 'US\u200bDT', 'Coin'],
    ['spaces', 'U S D T', 'Coin'],
    ['a letter outside the homoglyph table', 'US\u15eaT', 'Coin'],
    ['a suffix', 'USDT.a', 'Coin'],
    ['the standard as a prefix', 'TRC20-USDT', 'Coin'],
    ['the issuer and the symbol as the name', 'ABC', 'Tether USDt'],
    ['the name alone', 'ABC', 'Tether USD (TRC20)'],
  ])('an imitation of USDT with %s is spam', (_, symbol, name) => {
    expect(classifyTokenText(symbol, name).spamReason).toEqual({
      type: 'imitation',
      imitatedSymbol: 'USDT',
    });
  });

  test.each([
    ['Claim your reward', 'keyword'],
    ['A1RDR0P', 'keyword'],
    ['\u0441laim', 'keyword'],
    ['https://gift', 'link'],
    ['Visit tron-gift.top', 'link'],
    ['gift[.]com', 'link'],
    ['ask @giftbot', 'link'],
    ['UNFREEZE', 'blocklist'],
  ])('the name "%s" is spam of the type %s', (name, type) => {
    expect(classifyTokenText('GIFT', name).spamReason).toEqual({type});
  });

  test('a blocklisted contract is spam whatever its name', () => {
    const id = blocklist.contracts[0]!.address;
    const token = {id, symbol: 'ABC', name: 'Abc', decimals: 6};

    expect(classifyToken(MAINNET_ID, token).status).toBe('spam');
  });

  test.each([
    ['stUSDT', 'Staked USDT'],
    ['jTRX', 'JustLend TRX'],
    ['SUNDOG', 'Sundog'],
    ['USDJ', 'JUST Stablecoin v1.0'],
    ['波场狗', '波场狗'],
  ])('%s is unverified and visible', (symbol, name) => {
    expect(classifyTokenText(symbol, name)).toMatchObject({
      status: 'unverified',
      isHidden: false,
    });
  });

  test('spam that the user shows is still spam', () => {
    expect(classifyTokenText('USDT', '', 'show')).toMatchObject({
      status: 'spam',
      isHidden: false,
    });
  });

  test('the user can hide a token that is not spam', () => {
    expect(classifyTokenText('ABC', 'Abc', 'hide').isHidden).toBe(true);
  });

  test('direction marks and line breaks are removed', () => {
    expect(classifyTokenText('A\u202eBC', 'One\ntwo\u2066')).toMatchObject({
      symbol: 'ABC',
      name: 'One two',
    });
  });

  test('a link beyond the displayed length is still found', () => {
    expect(classifyTokenText('freetronrewards.com', '').status).toBe('spam');
  });

  test('any text becomes a symbol of 1 to 12 and a name of at most 40 characters', () => {
    const text = fc.string({unit: 'binary', maxLength: 300, size: 'max'});
    fc.assert(
      fc.property(text, text, (symbol, name) => {
        const token = classifyTokenText(symbol, name);

        expect(token.symbol).toMatch(/^[^]{1,12}$/);
        expect(token.name.length).toBeLessThanOrEqual(40);
      }),
      {seed: 1},
    );
  });
});
