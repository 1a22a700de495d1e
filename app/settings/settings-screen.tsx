// TODO: not implemented.
export function SettingsScreen() {
  return null;
}
