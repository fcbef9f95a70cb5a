import fc from 'fast-check';
import {TronWeb} from 'tronweb';

import {SECOND_TEST_MNEMONIC, TEST_ADDRESS} from '@dev/test-credentials';
import {
  COUNTERPARTY_ADDRESS as ADDRESS,
  USDT_CONTRACT_ADDRESS as CONTRACT,
} from '@test/support/sample-addresses';

import {parsePaymentRequest} from './payment-request';

const PROPERTY_OPTIONS = {seed: 195, numRuns: 300};
const TRUST_LINK = 'https://link.trustwallet.com/send';
const HEX_ADDRESS = TronWeb.address.toHex(ADDRESS);

const addressArbitrary = fc
  .uint8Array({minLength: 20, maxLength: 20})
  .map(bytes =>
    TronWeb.address.fromHex(`41${Buffer.from(bytes).toString('hex')}`),
  );

test.each([
  ADDRESS,
  `tron:${ADDRESS}`,
  `TRON:${ADDRESS}`,
  `tron://${ADDRESS}`,
  `tron:${ADDRESS}?amount=&label=Shop`,
  ` ${ADDRESS}\n`,
  `Name:\n${ADDRESS}`,
  `Name:${ADDRESS}`,
  `收款地址：${ADDRESS}（TRC20）`,
  `*${ADDRESS}*`,
  `\`${ADDRESS}\``,
  `Can you pay me? My address is ${ADDRESS}.`,
  `\u202A${ADDRESS}\u202C`,
  `\uFEFF${ADDRESS.slice(0, 9)}\u200B${ADDRESS.slice(9)}\u2069`,
  'TSeJ kUh4 Qv67 VNFw Y8La AxER ygNd y6NQ ZK',
])('reads only the address from %j', text => {
  expect(parsePaymentRequest(text)).toEqual({
    ok: true,
    value: {address: ADDRESS},
  });
});

test.each([
  [`tron:${ADDRESS}?amount=100.00`, {amountText: '100.00'}],
  [`${ADDRESS}?amount=100.00`, {amountText: '100.00'}],
  [
    `tron:${ADDRESS}?token=${CONTRACT}&amount=50`,
    {contractAddress: CONTRACT, amountText: '50'},
  ],
  [`tron:${ADDRESS}?token=TRX&amount=5`, {isNativeCoin: true, amountText: '5'}],
  [
    `tron:${ADDRESS}?contractAddress=${CONTRACT}&decimal=18&value=99996738`,
    {contractAddress: CONTRACT, amountBaseUnits: 99_996_738n},
  ],
  [
    `tron:${ADDRESS}?contractAddress=${CONTRACT}&amount=50000000`,
    {contractAddress: CONTRACT},
  ],
  [`tron:${ADDRESS}?memo=Order%20%237+a%3Db`, {memo: 'Order #7 a=b'}],
  [`tron:${ADDRESS}?memo=%E2%80%AE4471%0A`, {memo: '4471'}],
  [
    `link.trustwallet.com/send?asset=c195_t${CONTRACT}&address=${ADDRESS}&amount=1&memo=x`,
    {contractAddress: CONTRACT, amountText: '1', memo: 'x'},
  ],
  [
    `${TRUST_LINK}?asset=c195&address=${ADDRESS}&amount=1`,
    {isNativeCoin: true, amountText: '1'},
  ],
])('parses the request %s', (text, fields) => {
  expect(parsePaymentRequest(text)).toEqual({
    ok: true,
    value: {address: ADDRESS, ...fields},
  });
});

test.each([
  [' ', 'empty'],
  ['T123', 'addressTooShort'],
  [ADDRESS.slice(0, 33), 'addressTooShort'],
  [`${ADDRESS}a`, 'addressTooLong'],
  [`${ADDRESS.slice(0, 33)}L`, 'checksum'],
  [ADDRESS.toLowerCase(), 'wrongCase'],
  [ADDRESS.toUpperCase(), 'wrongCase'],
  [`\u0422${ADDRESS.slice(1)}`, 'invalidCharacter'],
  [ADDRESS.replace('Q', '0'), 'invalidCharacter'],
  ['hello', 'notAnAddress'],
  ['1BoatSLRHtKNngkdXEeobR76b53LETtpyT', 'notAnAddress'],
  [HEX_ADDRESS, 'hexAddress'],
  [`${ADDRESS} ${TEST_ADDRESS}`, 'multipleAddresses'],
  [`${ADDRESS}\n${TEST_ADDRESS.slice(0, 33)}`, 'multipleAddresses'],
  ['bitcoin:1BoatSLRHtKNngkdXEeobR76b53LETtpyT?amount=1', 'otherNetwork'],
  [`${TRUST_LINK}?asset=c60&address=${ADDRESS}`, 'otherNetwork'],
  [`${TRUST_LINK}?asset=c1950&address=${ADDRESS}`, 'otherNetwork'],
  [`${TRUST_LINK}?asset=c195`, 'malformedRequest'],
  [`https://example.com/pay/${ADDRESS}`, 'webLink'],
  [`example.com?to=${ADDRESS}`, 'webLink'],
  [
    `https://link.trustwallet.com.example.com/send?asset=c195&address=${ADDRESS}`,
    'webLink',
  ],
  [
    `tronlinkoutside://pull.activity?param={"to":"${ADDRESS}"}`,
    'unsupportedFormat',
  ],
  [`tpoutside://pull.activity?param={"to":"${ADDRESS}"}`, 'unsupportedFormat'],
  [
    `{"token":"TRX","address":"${ADDRESS}","amount":"12","data":"x"}`,
    'unsupportedFormat',
  ],
  [`tron:${ADDRESS}?amount=1&amount=2`, 'repeatedParameter'],
  [`tron:${ADDRESS}?amount=1&Amount=1`, 'repeatedParameter'],
  [
    `tron:${ADDRESS}?token=${CONTRACT}&contractAddress=${TEST_ADDRESS}`,
    'repeatedParameter',
  ],
  [`tron:${ADDRESS}?token=USDT&amount=1`, 'invalidContract'],
  [`tron:${ADDRESS}?amount=1,000`, 'invalidAmount'],
  [`tron:${ADDRESS}?amount=-1`, 'invalidAmount'],
  [`tron:${ADDRESS}?contractAddress=${CONTRACT}&value=1e6`, 'invalidAmount'],
  [`tron:${ADDRESS}?memo=%E0%A4%A`, 'malformedRequest'],
  [`Pay tron:${ADDRESS}?memo=42`, 'malformedRequest'],
  [`tron:${ADDRESS}?memo=${'é'.repeat(129)}`, 'memoTooLong'],
])('rejects %j as %s', (text, error) => {
  expect(parsePaymentRequest(text)).toEqual({ok: false, error});
});

test.each([
  `0x${HEX_ADDRESS.slice(2)}`,
  `tron:0x${HEX_ADDRESS.slice(2)}`,
  `ethereum:0x${HEX_ADDRESS.slice(2)}@1?value=1`,
])('fault 24: %s is rejected as another network, not converted', text => {
  expect(parsePaymentRequest(text)).toEqual({ok: false, error: 'evmAddress'});
});

test.each([
  ['spaces', SECOND_TEST_MNEMONIC],
  ['commas', SECOND_TEST_MNEMONIC.replaceAll(' ', ',')],
  ['numbered lines', SECOND_TEST_MNEMONIC.replaceAll(' ', '\r\n1. ')],
  ['a misspelled word', SECOND_TEST_MNEMONIC.replace('wave', 'wavve')],
])('rejects a mnemonic with %s', (_description, text) => {
  expect(parsePaymentRequest(text)).toEqual({ok: false, error: 'mnemonic'});
});

test('rejects oversized text', () => {
  expect(parsePaymentRequest(ADDRESS.padEnd(1_000_000))).toEqual({
    ok: false,
    error: 'tooLong',
  });
});

test('accepts any address that tronweb encodes', () => {
  fc.assert(
    fc.property(addressArbitrary, address => {
      expect(parsePaymentRequest(address)).toEqual({
        ok: true,
        value: {address},
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('rejects any address with one character replaced', () => {
  fc.assert(
    fc.property(
      addressArbitrary,
      fc.nat(33),
      fc.string({minLength: 1, maxLength: 1}),
      (address, index, character) => {
        fc.pre(address[index] !== character);
        const text =
          address.slice(0, index) + character + address.slice(index + 1);
        expect(parsePaymentRequest(text).ok).toBe(false);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('returns an error or the original address for any surrounding text', () => {
  const fragment = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.constantFrom('', 'tron:', '?', '?amount=', '?memo=%', '&', '='),
  );
  fc.assert(
    fc.property(fragment, fc.array(fragment), (prefix, suffixes) => {
      const result = parsePaymentRequest(prefix + ADDRESS + suffixes.join(''));
      expect(!result.ok || result.value.address === ADDRESS).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
