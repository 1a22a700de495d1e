// TODO: not implemented.
export function FollowListScreen() {
  return null;
}
