import Decimal from 'decimal.js';

import {ChainError} from '@app/core/chain/chain-error';
import {
  CHART_DURATION_MS,
  type ChartPoint,
  type ChartRange,
  FIAT_CURRENCIES,
  type FiatCurrency,
  type FxRate,
  type Price,
} from '@app/core/prices/price';
import type {PriceSource} from '@app/services/prices/price-source';

import type {FakeClock} from './fake-clock';

type Quote = Pick<Price, 'usd' | 'change24h'>;

const DEFAULT_QUOTES: Record<string, Quote> = {
  TRX: {usd: '0.3341', change24h: '1.8'},
  USDT: {usd: '1', change24h: '0'},
  USDD: {usd: '1', change24h: '0'},
  TUSD: {usd: '0.9987', change24h: '-0.02'},
  USD1: {usd: '1.0002', change24h: '0.01'},
  WTRX: {usd: '0.3341', change24h: '1.8'},
  JST: {usd: '0.0812', change24h: '-2.4'},
  SUN: {usd: '0.02146', change24h: '0.7'},
  WIN: {usd: '0.00003112', change24h: '-0.9'},
  BTT: {usd: '0.0000004215', change24h: '3.1'},
  NFT: {usd: '0.0000003641', change24h: '0.2'},
  BTC: {usd: '96412.55', change24h: '-1.2'},
  ETH: {usd: '3318.07', change24h: '2.6'},
};

/** Round figures, so that a test can convert a total by hand. */
const FX_RATES: Record<FiatCurrency, string> = {
  USD: '1',
  EUR: '0.88',
  GBP: '0.75',
  JPY: '157.5',
  CAD: '1.42',
  AUD: '1.43',
};
const FX_DATE = '2027-01-08';

const CHART_POINT_COUNT = 60;

/** The change over each range, as a multiple of the 24-hour change. */
const TREND_FACTORS: Record<ChartRange, number> = {
  '1D': 1,
  '7D': 3,
  '30D': -2,
  '1Y': 14,
};

/** A deterministic curve that ends at the quoted price. */
function createChart(
  quote: Quote,
  range: ChartRange,
  endTimeMs: number,
): ChartPoint[] {
  const trend = (Number(quote.change24h) / 100) * TREND_FACTORS[range];
  const amplitude = Math.abs(trend) / 16 + 0.0001;
  return Array.from({length: CHART_POINT_COUNT}, (_, index) => {
    const stepsToEnd = CHART_POINT_COUNT - 1 - index;
    const remainingFraction = stepsToEnd / (CHART_POINT_COUNT - 1);
    const phase = stepsToEnd * (1 + TREND_FACTORS[range] / 50);
    const noise =
      Math.sin(phase * 0.31) +
      Math.sin(phase * 0.83) * 0.6 +
      Math.sin(phase * 2.1) * 0.4;
    const divisor = 1 + trend * remainingFraction - noise * amplitude;
    return {
      timeMs: Math.round(
        endTimeMs - CHART_DURATION_MS[range] * remainingFraction,
      ),
      usd: new Decimal(quote.usd).div(divisor).toSignificantDigits(8).toFixed(),
    };
  });
}

export class FakePriceSource implements PriceSource {
  /** `failing` rejects every price and chart request; `stalled` never answers one. */
  status: 'available' | 'failing' | 'stalled' = 'available';
  /** The `symbols` of each `getPrices` call, oldest first. */
  readonly priceRequests: (readonly string[])[] = [];
  private readonly quotes = new Map(Object.entries(DEFAULT_QUOTES));

  constructor(private readonly clock: FakeClock) {}

  setPrice(symbol: string, usd: string, change24h: string | null = '0'): void {
    this.quotes.set(symbol, {usd, change24h});
  }

  removePrice(symbol: string): void {
    this.quotes.delete(symbol);
  }

  async getPrices(symbols: readonly string[]): Promise<Price[]> {
    this.priceRequests.push(symbols);
    await this.simulateRequest();
    const updatedAt = this.clock.getWallTimeMs();
    return symbols.flatMap(symbol => {
      const quote = this.quotes.get(symbol);
      return quote ? [{symbol, ...quote, updatedAt}] : [];
    });
  }

  async getChart(symbol: string, range: ChartRange): Promise<ChartPoint[]> {
    await this.simulateRequest();
    const quote = this.quotes.get(symbol);
    return quote ? createChart(quote, range, this.clock.getTrueTimeMs()) : [];
  }

  async getFx(): Promise<FxRate[]> {
    return FIAT_CURRENCIES.map(currency => ({
      currency,
      perUsd: FX_RATES[currency],
      date: FX_DATE,
    }));
  }

  private async simulateRequest(): Promise<void> {
    if (this.status === 'failing') {
      throw new ChainError('unreachable', 'FakePriceSource status is failing');
    }
    if (this.status === 'stalled') {
      await new Promise(() => undefined);
    }
  }
}
