import * as v from 'valibot';

import {APPEARANCES} from '@app/core/appearance';
import {fiatCurrencySchema} from '@app/core/prices/price';
import type {KeyValueStorage} from '@app/services/device/key-value-storage';

import {StoredState} from './stored-state';

const settingsSchema = v.object({
  currency: fiatCurrencySchema,
  appearance: v.picklist(APPEARANCES),
  autoLockSeconds: v.number(),
  areBalancesHidden: v.boolean(),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export class SettingsStore {
  readonly state: StoredState<Settings>;

  constructor(storage: KeyValueStorage) {
    this.state = new StoredState<Settings>(storage, {
      key: 'user/settings',
      schema: settingsSchema,
      defaultValue: {
        currency: 'USD',
        appearance: 'system',
        autoLockSeconds: 60,
        areBalancesHidden: false,
      },
    });
  }

  get values(): Settings {
    return this.state.value;
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.state.update(settings => ({...settings, ...changes}));
  }
}
