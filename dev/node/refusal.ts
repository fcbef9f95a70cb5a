/** A broadcast that the node rejects. `code` and `message` are java-tron's. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function assertValid(
  condition: boolean,
  message: string,
): asserts condition {
  if (!condition) {
    throw new Refusal(
      'CONTRACT_VALIDATE_ERROR',
      `Contract validate error : ${message}`,
    );
  }
}
