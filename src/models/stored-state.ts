import {makeObservable, observableRef, runInAction} from 'mobx';
import * as v from 'valibot';

import {parseJson, stringifyJson} from '@app/core/json';
import {SerialQueue} from '@app/core/serial-queue';
import type {KeyValueStorage} from '@app/services/device/key-value-storage';
import {withSplitValues} from '@app/services/storage/split-value-storage';

const SCHEMA_VERSION = 1;

/** `load` moves a corrupt record under this prefix, where `RecoveryStore` finds it. */
export const DAMAGED_KEY_PREFIX = 'damaged/';

const recordSchema = v.object({schemaVersion: v.number(), data: v.unknown()});

export interface StoredStateOptions<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
}

function parseRecord(text: string): v.InferOutput<typeof recordSchema> | null {
  try {
    return v.parse(recordSchema, parseJson(text));
  } catch {
    return null;
  }
}

/** One record of user data, of any size. `value` is observable, and changes only after its write succeeds. */
export class StoredState<Value> {
  value: Value;
  private readonly storage: KeyValueStorage;
  private readonly queue = new SerialQueue();

  constructor(
    storage: KeyValueStorage,
    private readonly options: StoredStateOptions<Value>,
  ) {
    this.storage = withSplitValues(storage);
    this.value = options.defaultValue;
    makeObservable(this, {value: observableRef});
  }

  /** Rejects when the read fails, or when a later release wrote the record. */
  async load(): Promise<void> {
    const {key, schema} = this.options;
    const text = await this.storage.getItem(key);
    if (text === null) {
      return;
    }
    const record = parseRecord(text);
    if (record && record.schemaVersion > SCHEMA_VERSION) {
      throw new Error(
        `record ${key} has schemaVersion ${record.schemaVersion}, expected ${SCHEMA_VERSION}`,
      );
    }
    const result = v.safeParse(schema, record?.data);
    if (result.success) {
      this.setValue(result.output);
      return;
    }
    await this.storage.setItem(DAMAGED_KEY_PREFIX + key, text);
    await this.storage.removeItem(key);
  }

  /** Updates run in call order, each on the result of the last successful one. */
  update(getNextValue: (value: Value) => Value): Promise<void> {
    return this.queue.enqueue(async () => {
      const data = getNextValue(this.value);
      await this.storage.setItem(
        this.options.key,
        stringifyJson({schemaVersion: SCHEMA_VERSION, data}),
      );
      this.setValue(data);
    });
  }

  private setValue(value: Value): void {
    runInAction(() => {
      this.value = value;
    });
  }
}
