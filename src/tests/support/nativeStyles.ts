// Metro compiles the app's classes for NativeWind, and Jest does not.
import { readFileSync } from 'node:fs';

import postcss from 'postcss';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import tailwind from 'tailwindcss';

/** Gives each test of the calling file the styles that a phone would have. */
export function withNativeStyles(): void {
  let css: string;
  beforeAll(async () => {
    // NativeWind's preset reads this as it loads.
    process.env.NATIVEWIND_OS = Platform.OS;
    const compiler = postcss(tailwind(require('../../../tailwind.config').default));
    ({ css } = await compiler.process(readFileSync('global.css'), { from: undefined }));
  });
  beforeEach(() => {
    setupAllComponents();
    registerCSS(css, { inlineRem: 16 });
  });
}
