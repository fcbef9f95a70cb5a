// Rewrites assets/fiat-rates.json from the latest release of a package that is
// republished with dated exchange rates. Run it before each release.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import * as v from 'valibot';

import {rateTableSchema} from '@app/core/prices/fx-rates';
import {FIAT_CURRENCIES} from '@app/core/prices/price';

const PACKAGE_NAME = '@fawazahmed0/currency-api';
const USD_RATES_PATH = 'package/v1/currencies/usd.json';
const OUTPUT_PATH = 'assets/fiat-rates.json';

const usdRatesSchema = v.object({
  date: v.string(),
  usd: v.record(v.string(), v.number()),
});

function downloadUsdRates() {
  const directory = mkdtempSync(join(tmpdir(), 'fiat-rates-'));
  try {
    const archiveName = execFileSync(
      'npm',
      ['pack', '--silent', '--pack-destination', directory, PACKAGE_NAME],
      {encoding: 'utf8'},
    ).trim();
    execFileSync('tar', ['-xzf', archiveName, USD_RATES_PATH], {
      cwd: directory,
    });
    const text = readFileSync(join(directory, USD_RATES_PATH), 'utf8');
    return v.parse(usdRatesSchema, JSON.parse(text));
  } finally {
    rmSync(directory, {recursive: true});
  }
}

const {date, usd} = downloadUsdRates();
const rates = Object.fromEntries(
  FIAT_CURRENCIES.map(currency => [currency, usd[currency.toLowerCase()]]),
);
const table = v.parse(rateTableSchema, {date, rates});
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 2)}\n`);
console.log(`Wrote the rates of ${date} to ${OUTPUT_PATH}`);
