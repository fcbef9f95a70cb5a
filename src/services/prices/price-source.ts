import type {
  ChartPoint,
  ChartRange,
  FxRate,
  Price,
} from '@app/core/prices/price';

/** Takes only the symbols of verified tokens: any contract can declare any symbol. */
export interface PriceSource {
  /** Leaves out a symbol that has no current price. */
  getPrices(symbols: readonly string[]): Promise<Price[]>;
  /** Ordered oldest first. */
  getChart(symbol: string, range: ChartRange): Promise<ChartPoint[]>;
  /** One rate for each fiat currency. */
  getFx(): Promise<FxRate[]>;
}
