// Writes android/ and ios/ afresh. Takes the flags of `expo prebuild`, such as `--platform ios`.
import { prebuild } from './lib/prebuild.mjs';
import { main, ROOT } from './lib/run.mjs';

await main(() => prebuild(ROOT, process.argv.slice(2)));
