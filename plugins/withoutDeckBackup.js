const { withAppDelegate } = require('expo/config-plugins');

const CALL = 'keepDocumentsOutOfBackups()';
const LAUNCH = /return super\.application\(application, didFinishLaunchingWithOptions/;
const DEFINITION = `
private func ${CALL} {
  var documents = URL.documentsDirectory
  var values = URLResourceValues()
  values.isExcludedFromBackup = true
  try? documents.setResourceValues(values)
}
`;

/**
 * Apple forbids backing up what can be downloaded again, and Documents holds only decks. The cache
 * folder would not do: iOS empties it when space runs low, and offline study would stop.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const file = mod.modResults;
    if (file.contents.includes(CALL)) return mod;
    if (!LAUNCH.test(file.contents)) throw new Error(`withoutDeckBackup cannot find ${LAUNCH}`);
    file.contents = file.contents.replace(LAUNCH, `${CALL}\n    $&`) + DEFINITION;
    return mod;
  });
