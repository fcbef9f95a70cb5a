import * as v from 'valibot';

import type {Keystore} from '@app/services/device/keystore';

export const KEYSTORE_SCHEMA_VERSION = 1;

/** The item was read, and its text is damaged. Reading it again gives the same result. */
export class DamagedRecordError extends Error {
  constructor(key: string) {
    super(
      `keystore item ${key} is not a valid record of schemaVersion ${KEYSTORE_SCHEMA_VERSION}`,
    );
    this.name = 'DamagedRecordError';
  }
}

const laterRecordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    schemaVersion: v.pipe(v.number(), v.gtValue(KEYSTORE_SCHEMA_VERSION)),
  }),
);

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
  if (result.success) {
    return result.output.data;
  }
  // The validation issues quote the item, so they are not attached.
  throw v.safeParse(laterRecordSchema, text).success
    ? new Error(
        `keystore item ${key} has a schemaVersion above ${KEYSTORE_SCHEMA_VERSION}`,
      )
    : new DamagedRecordError(key);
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
