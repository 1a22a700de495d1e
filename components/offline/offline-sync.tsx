// TODO: not implemented.
export function OfflineSync() {
  return null;
}
