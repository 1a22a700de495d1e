/** Counts as the server does: code points of the trimmed text in NFC. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

/** Joins the non-empty parts of a detail line. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Picks the same item for the same `key` every time. */
export function pickByHash<Item>(items: readonly [Item, ...Item[]], key: string): Item {
  const hash = Array.from(key).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return items[hash % items.length] ?? items[0];
}

function splitSearchWords(text: string): string[] {
  const unaccentedText = text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  return (
    unaccentedText
      .replaceAll('œ', 'oe')
      .replaceAll('æ', 'ae')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Whether every word of `query` is a prefix of a word of `text`, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const words = splitSearchWords(text);
  return splitSearchWords(query).every((prefix) => words.some((word) => word.startsWith(prefix)));
}
