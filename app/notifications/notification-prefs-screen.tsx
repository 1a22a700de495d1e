// TODO: not implemented.
export function NotificationPrefsScreen() {
  return null;
}
