// Serves the web app with fast refresh, and the API restarted on change, at one address.
import { build } from './build/steps.mjs';
import { freePort, startProcess, untilAnswering } from './dev/processes.mjs';
import { installIfNeeded } from './lib/install.mjs';
import { EXPO_CLI, EXPO_ENV, main } from './lib/run.mjs';

await main(async () => {
  await installIfNeeded();
  await build({ names: ['decks'] });

  const { openGateway } = await import('./dev/gateway.mjs');
  const [apiPort, metroPort] = await Promise.all([freePort(), freePort()]);
  const api = `http://127.0.0.1:${apiPort}`;
  const metro = `http://localhost:${metroPort}`;
  const url = await openGateway({ api, metro });

  startProcess(
    'The API',
    ['node_modules/tsx/dist/cli.mjs', 'watch', '--clear-screen=false', 'server/main.ts'],
    {
      HOST: '127.0.0.1',
      PORT: String(apiPort),
      PUBLIC_URL: url,
      // Apart from what `npm start` stores, which a draft migration must not touch.
      DATA_DIR: process.env.DATA_DIR || 'data',
    },
  );
  startProcess('Metro', [EXPO_CLI, 'start', '--localhost', '--port', String(metroPort)], {
    ...EXPO_ENV,
    // Metro watches nothing when this is set.
    CI: undefined,
  });

  await Promise.all([untilAnswering(`${api}/api/health`), untilAnswering(`${metro}/status`)]);
  console.log(`\n▶ Open ${url}. The ports above are behind it.`);
});
