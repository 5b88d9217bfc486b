/** The app's colour tokens and the elements that every public page shares. */
export const BASE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #ffffff; --surface: #ffffff; --fill: #f5f5f5; --divider: #ececec;
  --text: #1f2437; --text-secondary: #666666; --primary: #1b2b5b; --input-border: #8c93a8;
  --accent: #c81e45; --on-accent: #ffffff; --accent-tint: #ffe5e9;
  --success: #256b29; --success-tint: #e8f5e8; --error: #a32a12; --error-tint: #fdebe6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1630; --surface: #182142; --fill: #232e57; --divider: #2a3560;
    --text: #f3f5fb; --text-secondary: #aab3d0; --primary: #dce3ff;
    --accent: #ff8099; --on-accent: #0f1630; --accent-tint: #43223f;
    --success: #8fdc95; --success-tint: #1b3b2c; --error: #ffb09e; --error-tint: #45241f;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 500 1rem/1.45 Montserrat, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}
main { display: grid; gap: 16px; max-width: 560px; margin-inline: auto; padding: 24px 16px; }
h1 { font-size: 1.375rem; line-height: 1.25; }
h2 { font-size: 1.125rem; }
a { color: var(--accent); }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
footer { padding: 8px 16px 32px; color: var(--text-secondary); font-weight: 700; text-align: center; }
.secondary { color: var(--text-secondary); }
.panel { padding: 16px; border: 1px solid var(--divider); border-radius: 16px; background: var(--surface); }
.button {
  display: flex; align-items: center; justify-content: center; width: 100%; min-height: 50px;
  padding: 8px 24px; border: 1.5px solid var(--primary); border-radius: 25px; background: none;
  color: var(--primary); font: inherit; font-weight: 700; text-align: center; text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.7; }
.button.accent { border-color: var(--accent); background: var(--accent); color: var(--on-accent); }
.notice { display: grid; gap: 12px; justify-items: center; padding-block: 18vh 32px; text-align: center; }
.notice svg { padding: 28px; border-radius: 50%; background: var(--accent-tint); color: var(--accent); }
`;
