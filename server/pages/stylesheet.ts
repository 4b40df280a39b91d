export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #FFFFFF; --surface: #F8FAFC; --border: #E2E8F0; --field-border: #64748B;
  --text: #0F172A; --muted: #475569; --primary: #2563EB; --link: #1D4ED8; --danger: #B91C1C;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0B1120; --surface: #172033; --border: #334155;
    --text: #E2E8F0; --muted: #94A3B8; --primary: #5B5EE9; --link: #A5B4FC; --danger: #FCA5A5;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.5 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
}
main { display: grid; gap: 24px; max-width: 28rem; margin: 0 auto; padding: 32px 16px; }
header, form, .field { display: grid; gap: 12px; }
.field { gap: 6px; }
.brand { color: var(--link); font-size: 0.875rem; font-weight: 700; }
h1 { font-size: 1.875rem; line-height: 1.2; }
p { color: var(--muted); }
strong { color: var(--text); font-weight: 600; }
label { font-size: 0.875rem; font-weight: 600; }
input, button { width: 100%; min-height: 56px; border-radius: 12px; font: inherit; }
input {
  padding: 0 16px; border: 1px solid var(--field-border);
  background: var(--surface); color: var(--text);
}
input[name="code"] { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.3em; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
input:focus-visible { outline-offset: -2px; }
input[aria-invalid] { border: 2px solid var(--danger); outline-color: var(--danger); }
button { border: 0; background: var(--primary); color: #FFFFFF; font-weight: 700; cursor: pointer; }
button:active, a:active, [aria-busy] button { opacity: 0.7; }
button.danger { border: 1px solid var(--danger); background: none; color: var(--danger); }
.choices { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; }
.choices button, .choices a {
  display: flex; align-items: center; min-height: 44px; padding: 0;
  background: none; color: var(--link); font-weight: 600; text-decoration: none;
}
.error { color: var(--danger); font-size: 0.875rem; }
.panel { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.note { font-size: 0.875rem; }
`;
