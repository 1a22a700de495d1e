import { Platform, type ViewProps } from 'react-native';

/** iOS has no 'tab' role. VoiceOver announces "tab, 1 of 4" for the children of a 'tabbar'. */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };

/** Limits of the system text size. `compact` is for large type, and for bars that do not scroll. */
export const MAX_FONT_SCALES = { default: 2, compact: 1.3 };
