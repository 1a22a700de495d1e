// TODO: not implemented.
export function NextCallCard() {
  return null;
}
