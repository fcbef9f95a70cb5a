import * as v from 'valibot';

import {type RateTable, rateTableSchema} from '@app/core/prices/fx-rates';

const TIMEOUT_MS = 10_000;
const MAX_REPLY_LENGTH = 100_000;

export async function fetchRateTable(
  fetchUrl: typeof fetch,
  ratesUrl: string,
): Promise<RateTable> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetchUrl(ratesUrl, {
      credentials: 'omit',
      signal: controller.signal,
    });
    if (!response.ok) {
      throw new Error(`ratesUrl answered with status ${response.status}`);
    }
    const text = await response.text();
    if (text.length > MAX_REPLY_LENGTH) {
      throw new Error(
        `ratesUrl reply has length ${text.length}, expected at most ${MAX_REPLY_LENGTH}`,
      );
    }
    return v.parse(rateTableSchema, JSON.parse(text));
  } finally {
    clearTimeout(timer);
  }
}
