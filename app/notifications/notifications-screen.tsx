// TODO: not implemented.
export function NotificationsScreen() {
  return null;
}
