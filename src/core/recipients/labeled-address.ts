import {matchesQuery} from '@app/core/text/text-search';

/** An address that the user named: one of their own, or a contact. */
export interface LabeledAddress {
  kind: 'own' | 'contact';
  address: string;
  label: string;
}

/** Keeps the entries whose label or address contains `query`, ignoring case. */
export function searchAddresses<Entry extends {address: string; label: string}>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const text = query.trim().toLowerCase();
  // A few letters occur in most addresses, so a short query matches only their start.
  const matchesAddress = (address: string) =>
    text.length < 4 ? address.startsWith(text) : address.includes(text);
  return entries.filter(
    ({address, label}) =>
      matchesQuery(label, query) || matchesAddress(address.toLowerCase()),
  );
}
