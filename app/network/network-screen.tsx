// TODO: not implemented.
export function NetworkScreen() {
  return null;
}
