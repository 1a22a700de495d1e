// TODO: not implemented.
export function JoinByLinkButton() {
  return null;
}
