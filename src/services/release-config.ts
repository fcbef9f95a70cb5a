import * as v from 'valibot';

import releaseConfigJson from '@assets/release-config.json';

const releaseConfigSchema = v.object({
  /** Shared by every user of the release, and sent only to TronGrid hosts. */
  tronGridApiKey: v.nullable(v.pipe(v.string(), v.nonEmpty())),
  /** Returns `{date, rates}`. While it is `null`, the bundled rates apply. */
  fiatRatesUrl: v.nullable(v.pipe(v.string(), v.startsWith('https://'))),
});

export const RELEASE_CONFIG = v.parse(releaseConfigSchema, releaseConfigJson);
