// TODO: not implemented.
export function ProfileEditorScreen() {
  return null;
}
