const { withMainActivity } = require('expo/config-plugins');

const CLASS_START = /class MainActivity\b.*\{\n/;
const OVERRIDE = `  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }

`;

/**
 * Android may end the app's process while the learner fetches their code. The return link then comes
 * before JavaScript runs, and React Native drops it. As the activity's intent it is the initial URL.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const file = mod.modResults;
    if (file.contents.includes(OVERRIDE)) return mod;
    if (!CLASS_START.test(file.contents))
      throw new Error(`withEarlyLinks cannot find ${CLASS_START}`);
    file.contents = file.contents.replace(CLASS_START, `$&${OVERRIDE}`);
    return mod;
  });
