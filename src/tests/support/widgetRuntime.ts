// Runs a widget's layout as an iPhone does: as a string, inside expo-widgets' own bundle.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { type Context, createContext, runInContext } from 'node:vm';

export interface SwiftUiNode {
  type: string;
  props: {
    text?: string;
    modifiers?: { $type: string }[];
    children?: SwiftUiNode | (SwiftUiNode | null)[];
  };
}

/** Builds the bundle once for each version of the libraries in it. That takes some seconds. */
function bundlePath(): string {
  const library = dirname(require.resolve('expo-widgets/package.json'));
  const root = join(library, '../..');
  const versions = ['expo-widgets', '@expo/ui'].map(
    (name) => require(`${name}/package.json`).version,
  );
  const path = join(root, 'node_modules/.cache', `widget-runtime-${versions.join('-')}.js`);
  if (existsSync(path)) return path;

  // Several test workers may build at once.
  const draft = `${path}.${process.pid}`;
  mkdirSync(dirname(path), { recursive: true });
  execFileSync(
    process.execPath,
    [join(library, 'scripts/build-bundle.mjs'), root, '--bundle-output', draft],
    {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
  renameSync(draft, path);
  return path;
}

let runtime: Context | undefined;

export function renderLayout(layout: string, props: object, environment: object): SwiftUiNode {
  if (!runtime) {
    const bundle = readFileSync(bundlePath(), 'utf8');
    runtime = createContext({});
    runInContext(bundle, runtime);
  }
  runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime);
  return JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, environment)));
}
