import type {KeyValueStorage} from '@app/services/device/key-value-storage';

import {MAX_VALUE_LENGTH} from './value-limit';

/** Starts the value of a split item, and is followed by its part keys, one on each line. JSON never starts with it. */
const HEADER_PREFIX = 'parts\n';

function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const maxEnd = start + MAX_VALUE_LENGTH;
    // The database stores UTF-8, which cannot hold half of a surrogate pair.
    const isInsidePair = (text.codePointAt(maxEnd - 1) ?? 0) > 0xffff;
    const end = isInsidePair ? maxEnd - 1 : maxEnd;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

function parsePartKeys(value: string | null): string[] {
  return value?.startsWith(HEADER_PREFIX)
    ? value.slice(HEADER_PREFIX.length).split('\n')
    : [];
}

/**
 * Stores a value above `MAX_VALUE_LENGTH` in parts. New parts never overwrite
 * the current ones, so the one write to `key` replaces the whole value.
 * The caller runs one operation at a time for each key.
 */
export function withSplitValues(storage: KeyValueStorage): KeyValueStorage {
  async function getItem(key: string) {
    const value = await storage.getItem(key);
    const partKeys = parsePartKeys(value);
    if (partKeys.length === 0) {
      return value;
    }
    // A missing part leaves text that fails the caller's validation.
    const parts = await Promise.all(
      partKeys.map(partKey => storage.getItem(partKey)),
    );
    return parts.join('');
  }

  /** Resolves the header that lists the parts. */
  async function writeParts(key: string, value: string, usedKeys: string[]) {
    const slot = usedKeys.includes(`part/${key}/a/0`) ? 'b' : 'a';
    const partKeys: string[] = [];
    for (const [index, part] of splitText(value).entries()) {
      const partKey = `part/${key}/${slot}/${index}`;
      await storage.setItem(partKey, part);
      partKeys.push(partKey);
    }
    return HEADER_PREFIX + partKeys.join('\n');
  }

  /** Nothing refers to these parts any more, so a failure is not reported. */
  async function removeParts(partKeys: string[]) {
    await Promise.allSettled(
      partKeys.map(partKey => storage.removeItem(partKey)),
    );
  }

  async function setItem(key: string, value: string) {
    const previousPartKeys = parsePartKeys(await storage.getItem(key));
    await storage.setItem(
      key,
      value.length > MAX_VALUE_LENGTH
        ? await writeParts(key, value, previousPartKeys)
        : value,
    );
    await removeParts(previousPartKeys);
  }

  async function removeItem(key: string) {
    const partKeys = parsePartKeys(await storage.getItem(key));
    await storage.removeItem(key);
    await removeParts(partKeys);
  }

  return {getItem, setItem, removeItem, listKeys: () => storage.listKeys()};
}
