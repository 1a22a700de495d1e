// The first is appended to a name that has none of them, because iOS takes the type from the name.
const EXTENSIONS: Record<string, string[] | undefined> = {
  'application/pdf': ['.pdf'],
  'image/heic': ['.heic', '.heif', '.hif'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
};
const EXTENSION_PATTERN = /\.[a-z\d]{1,8}$/i;
// Reserved on some file systems. Brackets and the caret are illegal in Android's java.net.URI.
const UNSAFE_CHARACTERS = /[\p{Cc}/\\:*?"<>|[\]^]/gu;
// A name holds 255 bytes, also after iOS has decomposed its accents.
const MAX_STEM_BYTES = 240;

function truncateStem(stem: string): string {
  const characters = Array.from(stem);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('').normalize('NFD')).length > MAX_STEM_BYTES) {
    characters.pop();
  }
  return characters.join('');
}

/** Turns `name` into one path segment that iOS and Android accept, with an extension for `mime`. */
export function buildSafeFileName(name: string, mime: string): string {
  const ownExtension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  const validExtensions = EXTENSIONS[mime];
  const isValid = validExtensions?.includes(ownExtension.toLowerCase()) ?? true;
  const stem = (isValid ? name.replace(EXTENSION_PATTERN, '') : name)
    .replace(UNSAFE_CHARACTERS, '_')
    .replace(/^[.\s]+/, '');
  return `${truncateStem(stem) || '_'}${isValid ? ownExtension : validExtensions?.[0]}`;
}
