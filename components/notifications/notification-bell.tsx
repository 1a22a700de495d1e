// TODO: not implemented.
export function NotificationBell() {
  return null;
}
