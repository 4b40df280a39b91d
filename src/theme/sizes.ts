const STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 9, 11, 12, 14];

/** In px, so that larger text does not also widen the gutters. */
export const spacing = Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`]));

export const radius = { xl: '12px', '2xl': '16px', full: '9999px' };

/** In rem, so that the web build follows the browser's text size as phones follow the system's. */
const type = (size: number, lineHeight: number): [string, string] => [
  `${size / 16}rem`,
  `${lineHeight / 16}rem`,
];

export const typeScale = {
  xs: type(12, 16),
  sm: type(14, 20),
  base: type(16, 24),
  xl: type(20, 28),
  '2xl': type(24, 32),
  '3xl': type(30, 38),
};

export const GUTTER = 16;
/** Wider screens get the same column, centred. */
export const COLUMN_WIDTH = 560;

export const shadows = {
  panel: { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.06)' },
  raised: { boxShadow: '0 4px 12px rgba(15, 23, 42, 0.1)' },
};
