import * as v from 'valibot';

import type {Keystore} from '@app/services/device/keystore';

export const KEYSTORE_SCHEMA_VERSION = 1;

/** Resolves `null` only when the item does not exist. An unreadable item rejects. */
export async function readRecord<Data>(
  keystore: Keystore,
  key: string,
  schema: v.GenericSchema<unknown, Data>,
): Promise<Data | null> {
  const text = await keystore.getItem(key);
  if (text === null) {
    return null;
  }
  const recordSchema = v.object({
    schemaVersion: v.literal(KEYSTORE_SCHEMA_VERSION),
    data: schema,
  });
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), recordSchema),
    text,
  );
  if (!result.success) {
    // The validation issues quote the item, so they are not attached.
    throw new Error(
      `keystore item ${key} is not a valid record of schemaVersion ${KEYSTORE_SCHEMA_VERSION}`,
    );
  }
  return result.output.data;
}

export async function readRequiredRecord<Data>(
  keystore: Keystore,
  key: string,
  schema: v.GenericSchema<unknown, Data>,
): Promise<Data> {
  const data = await readRecord(keystore, key, schema);
  if (data === null) {
    throw new Error(`keystore item ${key} does not exist`);
  }
  return data;
}

export function writeRecord(
  keystore: Keystore,
  key: string,
  data: object,
): Promise<void> {
  return keystore.setItem(
    key,
    JSON.stringify({schemaVersion: KEYSTORE_SCHEMA_VERSION, data}),
  );
}
