export const PASSCODE_LENGTH = 6;

const DIGIT_SEQUENCES = ['01234567890', '09876543210'];
const REPEATED_GROUP_PATTERN = /^(\d{1,3})\1+$/;

/** True for a run such as 123456, and for a repeated group such as 111111 or 121212. */
export function isGuessablePasscode(passcode: string): boolean {
  return (
    REPEATED_GROUP_PATTERN.test(passcode) ||
    DIGIT_SEQUENCES.some(sequence => sequence.includes(passcode))
  );
}
