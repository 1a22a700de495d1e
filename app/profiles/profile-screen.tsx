// TODO: not implemented.
export function ProfileScreen() {
  return null;
}
