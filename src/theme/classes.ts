import type { Accent, Palette } from './palettes';

// Spelt out in full, since Tailwind finds class names by reading the source.
export type Tone = Accent | 'text' | 'muted' | 'on-primary';

export const TONE_CLASS: Record<Tone, string> = {
  text: 'text-text',
  muted: 'text-muted',
  'on-primary': 'text-on-primary',
  primary: 'text-primary-ink',
  teal: 'text-teal-ink',
  green: 'text-green-ink',
  amber: 'text-amber-ink',
  red: 'text-red-ink',
};

/** The same tones, for what takes a colour and no class. */
export const TONE_COLOR = Object.fromEntries(
  Object.entries(TONE_CLASS).map(([tone, name]) => [tone, name.replace('text-', '')]),
) as Record<Tone, keyof Palette>;

export const TINT_CLASS: Record<Accent, string> = {
  primary: 'bg-primary-tint',
  teal: 'bg-teal-tint',
  green: 'bg-green-tint',
  amber: 'bg-amber-tint',
  red: 'bg-red-tint',
};

export const COLUMN_CLASS = 'w-full max-w-[560px] self-center';
