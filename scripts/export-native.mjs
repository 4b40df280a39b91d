// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { expoExport, main, stage } from './lib/run.mjs';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'ios', '--platform', 'android'];
// As in a release, where the line numbers go to a map and not into the app.
const output = ['--output-dir', 'dist/native', '--source-maps'];

await main(() =>
  stage('Bundling for iOS and Android', () => expoExport([...platforms, ...output, ...bytecode])),
);
