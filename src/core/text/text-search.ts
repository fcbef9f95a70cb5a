/** True when `text` contains the trimmed `query`, ignoring case. */
export function matchesQuery(text: string, query: string): boolean {
  return text.toLowerCase().includes(query.trim().toLowerCase());
}
