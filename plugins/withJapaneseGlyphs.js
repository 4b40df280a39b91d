const { withMainActivity, withMainApplication } = require('expo/config-plugins');

const CALL = 'preferJapaneseGlyphs()';
const DEFINITION = `
/** Makes Japanese the second language of this process. The first still decides all else. */
internal fun ${CALL} {
  val current = android.os.LocaleList.getDefault()
  val locales = MutableList(current.size()) { current.get(it) }
  locales.add(1, java.util.Locale.JAPAN)
  android.os.LocaleList.setDefault(android.os.LocaleList(*locales.distinct().toTypedArray()))
}
`;

function callAfter(source, statement) {
  if (!statement.test(source)) throw new Error(`withJapaneseGlyphs cannot find ${statement}`);
  return source.replace(statement, `$&\n    ${CALL}`);
}

const editOnce = (edit) => (mod) => {
  const file = mod.modResults;
  if (!file.contents.includes(CALL)) file.contents = edit(file.contents);
  return mod;
};

/**
 * Android draws kanji in Chinese shapes unless Japanese is among the process's languages, and React
 * Native cannot set a language on a text. The system resets the list when the configuration changes.
 */
module.exports = (config) => {
  const editApplication = (source) =>
    [/super\.onCreate\(\)/, /super\.onConfigurationChanged\(.*\)/].reduce(callAfter, source) +
    DEFINITION;
  const editActivity = (source) => callAfter(source, /super\.onCreate\(.*\)/);
  config = withMainApplication(config, editOnce(editApplication));
  return withMainActivity(config, editOnce(editActivity));
};
