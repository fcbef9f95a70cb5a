const BIGINT_TAG = '$bigint';

function isTaggedBigInt(value: unknown): value is {[BIGINT_TAG]: string} {
  return typeof value === 'object' && value !== null && BIGINT_TAG in value;
}

/** Serialises the app's own data, writing each bigint as `{"$bigint": "123"}`. */
export function stringifyJson(data: unknown): string {
  return JSON.stringify(data, (_key, value: unknown) =>
    typeof value === 'bigint' ? {[BIGINT_TAG]: value.toString()} : value,
  );
}

/** The inverse of `stringifyJson`. The caller validates the result with a schema. */
export function parseJson(text: string): unknown {
  return JSON.parse(text, (_key, value: unknown) =>
    isTaggedBigInt(value) ? BigInt(value[BIGINT_TAG]) : value,
  );
}
