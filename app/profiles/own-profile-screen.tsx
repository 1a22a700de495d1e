// TODO: not implemented.
export function OwnProfileScreen() {
  return null;
}
