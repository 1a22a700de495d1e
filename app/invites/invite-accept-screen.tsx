// TODO: not implemented.
export function InviteAcceptScreen() {
  return null;
}
