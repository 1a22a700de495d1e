// TODO: not implemented.
export function ScheduleEntryEditorScreen() {
  return null;
}
