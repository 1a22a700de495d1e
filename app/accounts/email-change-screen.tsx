// TODO: not implemented.
export function EmailChangeScreen() {
  return null;
}
