import { format } from 'node:util';

// Library warnings that arise only because Jest has no native views, or from library timers.
const IGNORED_MESSAGE =
  /Couldn't find the scrollable node handle id|An update to (BottomSheet\w*|BottomTabView|ViewHolderCollection|VirtualizedList|ForwardRef\(FlashList\)|Portal\w*) inside a test/;

for (const level of ['error', 'warn'] as const) {
  const logMessage = console[level];
  console[level] = (...values) => {
    if (!IGNORED_MESSAGE.test(format(...values))) logMessage(...values);
  };
}
