// TODO: not implemented.
export function CallRosterScreen() {
  return null;
}
