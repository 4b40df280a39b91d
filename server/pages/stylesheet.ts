import { type Palette, palettes } from '@/theme/palettes';

const variables = (palette: Palette): string =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');

export const STYLESHEET = `
:root { color-scheme: light dark; ${variables(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(palettes.dark)} } }
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.5 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
}
main { display: grid; gap: 24px; max-width: 28rem; margin: 0 auto; padding: 32px 16px; }
header, form, .field { display: grid; gap: 12px; }
.field { gap: 6px; }
.brand { color: var(--primary-ink); font-size: 0.875rem; font-weight: 700; }
h1 { font-size: 1.875rem; line-height: 1.2; }
p { color: var(--muted); }
strong { color: var(--text); font-weight: 600; }
label { font-size: 0.875rem; font-weight: 600; }
input, button { width: 100%; min-height: 56px; border-radius: 12px; font: inherit; }
input {
  padding: 0 16px; border: 1px solid var(--muted);
  background: var(--surface); color: var(--text);
}
input[name="code"] { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.04em; }
:focus-visible { outline: 2px solid var(--primary-ink); outline-offset: 2px; }
input:focus-visible { outline-offset: -2px; }
input[aria-invalid] { border: 2px solid var(--red-ink); outline-color: var(--red-ink); }
button { border: 0; background: var(--primary); color: var(--on-primary); font-weight: 700; cursor: pointer; }
button:active, a:active, [aria-busy] button { opacity: 0.7; }
button.danger { border: 1px solid var(--red-ink); background: none; color: var(--red-ink); }
.choices { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; }
.choices button, .choices a {
  display: flex; align-items: center; min-height: 44px; padding: 0;
  background: none; color: var(--primary-ink); font-weight: 600; text-decoration: none;
}
.error { color: var(--red-ink); font-size: 0.875rem; }
.panel { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
button.second { background: var(--primary-tint); color: var(--primary-ink); }
.note { font-size: 0.875rem; }
`;
