// TODO: not implemented.
export function ListingsScreen() {
  return null;
}
