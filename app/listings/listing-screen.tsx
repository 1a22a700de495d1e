// TODO: not implemented.
export function ListingScreen() {
  return null;
}
