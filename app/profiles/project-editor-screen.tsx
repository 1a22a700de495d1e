// TODO: not implemented.
export function ProjectEditorScreen() {
  return null;
}
