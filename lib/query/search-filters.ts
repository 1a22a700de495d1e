/** An inactive filter is undefined, false, '' or []. */
export function hasActiveFilter(filters: object): boolean {
  return Object.values(filters).flat().some(Boolean);
}
