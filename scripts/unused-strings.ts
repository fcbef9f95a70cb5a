const PLURAL_SUFFIX = /_(zero|one|other)$/;

/** Returns the dotted path of every string or list. Plural forms share one path. */
function listKeys(strings: object, prefix = ''): string[] {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? [prefix + name.replace(PLURAL_SUFFIX, '')]
      : listKeys(value, `${prefix}${name}.`),
  );
}

export function findUnusedKeys(
  strings: object,
  usedKeys: ReadonlySet<string>,
): string[] {
  return [...new Set(listKeys(strings))].filter(key => !usedKeys.has(key));
}
