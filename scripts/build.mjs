// `npm run build` builds everything afresh; `npm run build -- web server` only the named steps.
import { build, STEPS } from './build/steps.mjs';
import { installIfNeeded } from './lib/install.mjs';
import { Failure, main } from './lib/run.mjs';

await main(async () => {
  const known = Object.keys(STEPS);
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !known.includes(name));
  if (unknown)
    throw new Failure(`There is no step "${unknown}". Choose from: ${known.join(', ')}.`);

  await installIfNeeded();
  await build({ names: asked.length > 0 ? asked : known, force: true });
});
