// The host is ignored: only the path is used, and only against this app's own server.
const LINK_PATH = /\/(invite\/[\da-f]{32}|listing\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})/;

/** Returns the app path of the first invite or listing link in `text`. */
export function findLinkPath(text: string): string | undefined {
  // Mail buttons and the redirects of messengers carry the path percent-encoded.
  return LINK_PATH.exec(text.toLowerCase().replaceAll('%2f', '/'))?.[0];
}
