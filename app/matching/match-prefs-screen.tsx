// TODO: not implemented.
export function MatchPrefsScreen() {
  return null;
}
