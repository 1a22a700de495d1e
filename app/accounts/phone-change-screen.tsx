// TODO: not implemented.
export function PhoneChangeScreen() {
  return null;
}
