import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { type Palette, palettes } from './src/theme/palettes';
import { radius, spacing, typeScale } from './src/theme/sizes';

const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));

export default {
  content: ['./src/{components,features,shell,theme}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  // With 'media', NativeWind throws in the web's development build. Dark colours follow the system below.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    fontSize: typeScale,
    spacing,
    borderRadius: radius,
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      }),
    ),
  ],
} satisfies Config;
