const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withKotlinClass = require('./lib/withKotlinClass');

const ACTIVITY = 'LauncherActivity';
const SOURCE = `
import android.app.Activity
import android.content.Intent
import android.os.Bundle

class ${ACTIVITY} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    if (isTaskRoot) startActivity(Intent(this, MainActivity::class.java))
    finish()
  }
}
`;

const isForIcon = ({ category = [] }) =>
  category.some(({ $ }) => $['android:name'] === 'android.intent.category.LAUNCHER');

/**
 * Starting MainActivity, which is singleTask, closes the sign-in page above it. So the icon opens an
 * activity that starts it only in an empty task. expo-web-browser's `experimentalLauncherActivity`
 * starts it always, and Android may create a launcher in a running task, as one that a store opened.
 */
module.exports = (config) => {
  config = withKotlinClass(config, { name: ACTIVITY, source: SOURCE });
  return withAndroidManifest(config, (mod) => {
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const filters = main['intent-filter'];
    if (!filters.some(isForIcon)) return mod;
    main['intent-filter'] = filters.filter((filter) => !isForIcon(filter));
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).activity.push({
      $: {
        'android:name': `.${ACTIVITY}`,
        'android:exported': 'true',
        // The splash screen is drawn for the first activity, and must not turn on the way.
        'android:theme': main.$['android:theme'],
        'android:screenOrientation': mod.orientation,
      },
      'intent-filter': filters.filter(isForIcon),
    });
    return mod;
  });
};
