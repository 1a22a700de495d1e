// TODO: not implemented.
export function PasswordChangeScreen() {
  return null;
}
