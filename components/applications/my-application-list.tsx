// TODO: not implemented.
export function MyApplicationList() {
  return null;
}
