// TODO: not implemented.
export function EmailVerificationNotice() {
  return null;
}
