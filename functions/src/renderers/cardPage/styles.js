import { CARD_GRADIENTS } from '@metwell/core/card/cardStyles';

/** @param {string} color A key of CARD_GRADIENTS. */
export function formatCardPageStyles(color) {
  const [startColor, endColor] = CARD_GRADIENTS[color];
  return `
.card {
  display: flex; flex-wrap: wrap-reverse; gap: 16px; align-items: center; min-height: 180px;
  padding: 24px 20px; border-radius: 24px; color: #ffffff;
  background: ${startColor} linear-gradient(135deg, ${startColor}, ${endColor});
}
.card > div { flex: 1; max-width: 100%; overflow-wrap: break-word; }
.card.centered { justify-content: center; text-align: center; }
.card.centered > div { flex-basis: 100%; }
.card.bold { align-items: end; }
.card.bold h1 { font-size: 1.875rem; }
.card.bold .initials { display: none; }
.initials {
  display: grid; flex: none; place-items: center; width: 64px; height: 64px; border-radius: 50%;
  background: #ffffff; color: ${startColor}; font-size: 22px; font-weight: 700;
}
.addresses { padding-block: 4px; list-style: none; }
.addresses li + li { border-top: 1px solid var(--divider); }
.addresses a { display: block; padding-block: 12px; color: var(--text); font-weight: 600; text-decoration: none; }
.addresses small { display: block; font-weight: 500; }
details.panel { padding-block: 0; }
summary {
  display: flex; gap: 12px; align-items: center; justify-content: space-between;
  padding-block: 16px; font-weight: 700; cursor: pointer;
}
summary::-webkit-details-marker { display: none; }
summary::after {
  content: ''; flex: none; width: 9px; height: 9px; margin-inline: 4px;
  border: solid var(--text-secondary); border-width: 0 2px 2px 0; rotate: 45deg;
}
[open] > summary::after { rotate: 225deg; }
form { display: grid; gap: 12px; padding-bottom: 16px; }
label { display: block; margin-bottom: 4px; font-size: 0.875rem; }
input {
  width: 100%; min-height: 48px; padding: 8px 12px; border: 1px solid var(--input-border);
  border-radius: 12px; background: none; color: inherit; font: inherit;
}
input[aria-invalid] { border: 2px solid var(--error); }
.field-error { margin-top: 4px; color: var(--error); font-size: 0.875rem; }
.banner { padding: 16px; border-radius: 16px; font-weight: 600; }
.banner.success { background: var(--success-tint); color: var(--success); }
.banner.error { background: var(--error-tint); color: var(--error); }
.stores { display: flex; justify-content: center; }
.stores a { padding: 12px; }
`;
}
