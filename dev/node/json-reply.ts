import {stringify} from 'lossless-json';

/** Writes each bigint as a bare JSON number, as java-tron does. */
export function createJsonResponse(body: object, status = 200): Response {
  return new Response(stringify(body), {
    status,
    headers: {'Content-Type': 'application/json;charset=utf-8'},
  });
}

/** Drops the zero, false, empty and absent values of `fields`, as protobuf's JSON does. */
export function omitDefaults(fields: object): object {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : Boolean(value),
    ),
  );
}

/** `BANDWIDTH` is the first enum value, so it is omitted. */
export function formatResource(resource: string): string | undefined {
  return resource === 'energy' ? 'ENERGY' : undefined;
}
