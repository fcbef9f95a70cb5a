export interface NodeRequest {
  method: string;
  origin: string;
  /** For example `/wallet/getaccount`. */
  path: string;
  /** The query parameters and the fields of the JSON body together. */
  parameters: Record<string, unknown>;
  apiKey: string | null;
  timeMs: number;
}

export function parseRequest(
  url: string,
  init: RequestInit,
  timeMs: number,
): NodeRequest {
  const {origin, pathname, searchParams} = new URL(url);
  const body: object =
    typeof init.body === 'string' ? JSON.parse(init.body) : {};
  return {
    method: init.method ?? 'GET',
    origin,
    path: pathname,
    parameters: {...Object.fromEntries(searchParams), ...body},
    apiKey: new Headers(init.headers).get('TRON-PRO-API-KEY'),
    timeMs,
  };
}

/** Returns an empty string for an absent parameter. */
export function readParameter(request: NodeRequest, name: string): string {
  return String(request.parameters[name] ?? '');
}
