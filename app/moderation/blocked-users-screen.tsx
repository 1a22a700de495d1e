// TODO: not implemented.
export function BlockedUsersScreen() {
  return null;
}
