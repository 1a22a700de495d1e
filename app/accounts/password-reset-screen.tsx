// TODO: not implemented.
export function PasswordResetScreen() {
  return null;
}
