const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const INSERTIONS = [
  {
    // Android recreates an activity with its first intent, which would open an old link again.
    tag: 'discard-replayed-intent',
    anchor: /super\.onCreate\(/,
    newSrc: `\
    val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) {
      setIntent(android.content.Intent(android.content.Intent.ACTION_MAIN))
    }`,
  },
  {
    // After Android ends the process, a link arrives here before JavaScript listens for it.
    tag: 'store-new-intent',
    anchor: /override fun onCreate\(/,
    newSrc: `\
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

/** Makes Android's initial URL and initial notification those of the current launch. */
module.exports = function withLaunchIntent(config) {
  return withMainActivity(config, (modConfig) => {
    for (const insertion of INSERTIONS) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        offset: 0,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });
};
