import {parse as parseLosslessJson} from 'lossless-json';
import * as v from 'valibot';

import {ChainError} from '@app/core/chain/chain-error';
import type {Clock} from '@app/services/device/clock';

import type {RequestOptions} from './chain-client';
import {RequestQueue, createAbortError} from './request-queue';

const DEFAULT_TIMEOUT_MS = 10_000;
const RATE_LIMIT_STATUSES = [403, 429];
const MAX_ERROR_LENGTH = 200;

/** In characters. React Native's `fetch` cannot stream, so the limit applies before parsing. */
export const MAX_REPLY_LENGTH = 8 * 1024 * 1024;

export interface FetchInit {
  credentials: 'omit';
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

/** The part of the standard `fetch` that the client uses. */
export type FetchFunction = (
  url: string,
  init: FetchInit,
) => Promise<{
  status: number;
  headers: {get(name: string): string | null};
  text(): Promise<string>;
}>;

export interface HttpTransportOptions {
  fetch: FetchFunction;
  clock: Clock;
  timeoutMs?: number;
}

export interface HttpRequest<Value> {
  url: string;
  apiKey: string | undefined;
  /** The request is a POST with this JSON body, or a GET without one. */
  body?: object;
  /** Receives every JSON number as its exact text. */
  schema: v.GenericSchema<unknown, Value>;
}

export interface HttpReply<Value> {
  value: Value;
  /** From the `Date` header, so it is independent of the device's clock. */
  serverTimeMs: number | null;
}

const errorReplySchema = v.union([
  v.object({Error: v.unknown()}),
  v.object({success: v.literal(false), error: v.optional(v.unknown())}),
]);

function parseJsonReply(text: string): unknown {
  if (text.length > MAX_REPLY_LENGTH) {
    throw new ChainError(
      'invalidReply',
      `reply has length ${text.length}, expected at most ${MAX_REPLY_LENGTH}`,
    );
  }
  try {
    return parseLosslessJson(text, null, numberText => numberText);
  } catch {
    throw new ChainError('invalidReply', 'reply is not valid JSON');
  }
}

/** Throws `ChainError` unless `text` is a JSON object that reports no error and matches `schema`. */
export function parseReply<Value>(
  text: string,
  schema: v.GenericSchema<unknown, Value>,
): Value {
  const json = parseJsonReply(text);
  if (Array.isArray(json)) {
    throw new ChainError('invalidReply', 'reply is an array, not an object');
  }
  if (v.is(errorReplySchema, json)) {
    throw new ChainError('nodeError', text.slice(0, MAX_ERROR_LENGTH));
  }
  const result = v.safeParse(schema, json, {abortEarly: true});
  if (!result.success) {
    // The issue of a union names no field, but the issues of its options do.
    const issue = result.issues[0].issues?.at(-1) ?? result.issues[0];
    const message = issue.message.slice(0, MAX_ERROR_LENGTH);
    throw new ChainError(
      'invalidReply',
      `reply is invalid at ${v.getDotPath(issue) ?? 'its root'}: ${message}`,
    );
  }
  return result.output;
}

/** Sends every request of one client: queue, timeout, retry, parsing and validation. */
export class HttpTransport {
  private readonly queue: RequestQueue;

  constructor(private readonly options: HttpTransportOptions) {
    this.queue = new RequestQueue(options.clock);
  }

  async sendWithRetry<Value>(
    request: HttpRequest<Value>,
    options?: RequestOptions,
  ): Promise<HttpReply<Value>> {
    try {
      return await this.sendOnce(request, options);
    } catch (error) {
      if (!(error instanceof ChainError)) {
        throw error;
      }
      return this.sendOnce(request, options);
    }
  }

  sendOnce<Value>(
    request: HttpRequest<Value>,
    options?: RequestOptions,
  ): Promise<HttpReply<Value>> {
    return this.queue.runTask(async () => {
      const {response, text} = await this.fetchWithTimeout(
        request,
        options?.signal,
      );
      const {status, headers} = response;
      if (RATE_LIMIT_STATUSES.includes(status)) {
        const retryAfterSeconds = Number(headers.get('Retry-After')) || 0;
        this.queue.backOff(retryAfterSeconds * 1000);
        throw new ChainError('rateLimited', `reply has HTTP status ${status}`);
      }
      if (status !== 200) {
        throw new ChainError('nodeError', `reply has HTTP status ${status}`);
      }
      return {
        value: parseReply(text, request.schema),
        serverTimeMs: Date.parse(headers.get('Date') ?? '') || null,
      };
    }, options);
  }

  /** React Native has neither `AbortSignal.timeout` nor `AbortSignal.any`. */
  private async fetchWithTimeout(
    request: HttpRequest<unknown>,
    signal: AbortSignal | undefined,
  ) {
    if (signal?.aborted) {
      throw createAbortError();
    }
    const {timeoutMs = DEFAULT_TIMEOUT_MS} = this.options;
    const controller = new AbortController();
    const abortFetch = () => controller.abort();
    const abortRejection = new Promise<never>((_resolve, reject) => {
      controller.signal.addEventListener('abort', () =>
        reject(
          signal?.aborted
            ? createAbortError()
            : new ChainError('timeout', `no reply within ${timeoutMs} ms`),
        ),
      );
    });
    const timer = setTimeout(abortFetch, timeoutMs);
    signal?.addEventListener('abort', abortFetch);
    try {
      return await Promise.race([
        abortRejection,
        this.fetchText(request, controller.signal),
      ]);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortFetch);
    }
  }

  private async fetchText(
    {url, apiKey, body}: HttpRequest<unknown>,
    signal: AbortSignal,
  ) {
    // A browser's `fetch` throws when it is called as a method of another object.
    const {fetch} = this.options;
    try {
      const response = await fetch(url, {
        method: body ? 'POST' : 'GET',
        headers: {
          ...(body && {'Content-Type': 'application/json'}),
          ...(apiKey && {'TRON-PRO-API-KEY': apiKey}),
        },
        body: body && JSON.stringify(body),
        // React Native stores and resends cookies by default, which would identify the phone to the node.
        credentials: 'omit',
        signal,
      });
      return {response, text: await response.text()};
    } catch {
      // The cause is left out because it can quote the API key header.
      throw new ChainError('unreachable', 'connection failed or was reset');
    }
  }
}
