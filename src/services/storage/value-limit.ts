/** Android cannot read a row of 2 MB. A UTF-16 code unit takes at most 3 bytes, so this many stay below it. */
export const MAX_VALUE_LENGTH = 600_000;
