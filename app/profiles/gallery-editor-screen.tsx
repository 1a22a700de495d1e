// TODO: not implemented.
export function GalleryEditorScreen() {
  return null;
}
