/** The outcome of parsing or validation. `error` is data that i18n turns into user text. */
export type Result<Value, ErrorCode> =
  {ok: true; value: Value} | {ok: false; error: ErrorCode};
