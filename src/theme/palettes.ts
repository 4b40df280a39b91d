const light = {
  background: '#FFFFFF',
  surface: '#F8FAFC',
  border: '#E2E8F0',
  text: '#0F172A',
  muted: '#475569',
  scrim: '#0F172A99',
  primary: '#2563EB',
  'on-primary': '#FFFFFF',
  // A tint is 15% of its accent over the background, or in the dark over a panel. Its ink reaches 4.5:1 on it.
  'primary-tint': '#DEE8FC',
  'primary-ink': '#1D4ED8',
  teal: '#14B8A6',
  'teal-tint': '#DCF4F2',
  'teal-ink': '#115E59',
  green: '#22C55E',
  'green-tint': '#DEF6E7',
  'green-ink': '#166534',
  amber: '#F59E0B',
  'amber-tint': '#FEF0DA',
  'amber-ink': '#92400E',
  red: '#EF4444',
  'red-tint': '#FDE3E3',
  'red-ink': '#B91C1C',
};

export type Palette = typeof light;
export type Accent = 'primary' | 'teal' | 'green' | 'amber' | 'red';

const dark: Palette = {
  ...light,
  background: '#0B1120',
  surface: '#172033',
  border: '#334155',
  text: '#E2E8F0',
  muted: '#94A3B8',
  scrim: '#000000B3',
  primary: '#6366F1',
  'on-primary': '#020308',
  'primary-tint': '#222A50',
  'primary-ink': '#A5B4FC',
  'teal-tint': '#173744',
  'teal-ink': '#5EEAD4',
  'green-tint': '#193939',
  'green-ink': '#86EFAC',
  'amber-tint': '#38332D',
  'amber-ink': '#FCD34D',
  'red-tint': '#372536',
  'red-ink': '#FCA5A5',
};

export const palettes = { light, dark };
