import { useColorScheme } from 'react-native';

import { type Palette, palettes } from './palettes';

/** For what takes a colour and no class: charts, system controls and the navigator. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
