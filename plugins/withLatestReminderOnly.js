const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withKotlinClass = require('./lib/withKotlinClass');

const LIBRARY_RECEIVER = 'expo.modules.notifications.service.NotificationsService';
const RECEIVER = 'ReminderReceiver';
const SOURCE = `
import android.content.Context
import android.content.Intent
import ${LIBRARY_RECEIVER}

class ${RECEIVER} : NotificationsService() {
  override fun onPresentNotification(context: Context, intent: Intent) {
    getPresentationDelegate(context).dismissAllNotifications()
    super.onPresentNotification(context, intent)
  }
}
`;
const ACTIONS = [
  'expo.modules.notifications.NOTIFICATION_EVENT',
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.REBOOT',
  'android.intent.action.QUICKBOOT_POWERON',
  'com.htc.intent.action.QUICKBOOT_POWERON',
  'android.intent.action.MY_PACKAGE_REPLACED',
];
const RECEIVERS = [
  // Alarms set before an update are addressed to it, and could no longer be cancelled.
  { $: { 'android:name': LIBRARY_RECEIVER, 'tools:node': 'remove' } },
  {
    $: { 'android:name': `.${RECEIVER}`, 'android:exported': 'false' },
    'intent-filter': [{ action: ACTIONS.map((name) => ({ $: { 'android:name': name } })) }],
  },
];

const nameOf = (element) => element.$['android:name'];

/**
 * expo-notifications tags a notification with its request's id, so no day's reminder replaces the
 * last. It hands its work to whichever receiver takes its action, and this one clears the tray first.
 */
module.exports = (config) => {
  config = withKotlinClass(config, { name: RECEIVER, source: SOURCE });
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const receivers = application.receiver ?? [];
    if (!receivers.map(nameOf).includes(`.${RECEIVER}`))
      application.receiver = [...receivers, ...RECEIVERS];
    return mod;
  });
};
