// TODO: not implemented.
export function AccountDeletionScreen() {
  return null;
}
