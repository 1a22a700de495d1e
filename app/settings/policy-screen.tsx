// TODO: not implemented.
export function PolicyScreen() {
  return null;
}
