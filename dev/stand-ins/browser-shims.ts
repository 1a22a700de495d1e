import { AccessibilityInfo, TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web does not define it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
// react-native-web has no way to move a screen reader's focus.
Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });

// Fields draw their own focus border, and the switch takes the size that it has on a phone.
// Only TalkBack needs the invisible picker to have an opacity above 0.
const STYLES = `
  input, textarea { outline: none }
  select { opacity: 0 !important }
  div:has(> [role=switch]) { width: 50px !important; height: 30px !important }
  div:has(> [role=switch]) > div:first-child { height: 100%; border-radius: 15px !important }
  div:has(+ [role=switch]) { width: 26px !important; height: 26px !important; margin: 2px !important; left: 0 !important; background: white !important }
  div:has(+ [role=switch]:checked) { left: 20px !important }
`;

document.head.insertAdjacentHTML('beforeend', `<style>${STYLES}</style>`);
