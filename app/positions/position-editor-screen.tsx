// TODO: not implemented.
export function PositionEditorScreen() {
  return null;
}
