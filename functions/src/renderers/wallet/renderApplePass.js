import { readFile } from 'node:fs/promises';

import { CARD_GRADIENTS } from '@metwell/core/card/cardStyles';
import { PKPass } from 'passkit-generator';

const ICON_FILE_NAMES = ['icon.png', 'icon@2x.png', 'icon@3x.png'];
const TEXT_COLOR = 'rgb(255, 255, 255)';

async function readIcons() {
  const icons = {};
  for (const fileName of ICON_FILE_NAMES) {
    icons[fileName] = await readFile(new URL(`icons/${fileName}`, import.meta.url));
  }
  return icons;
}

function formatRgbColor(hexColor) {
  return `rgb(${Buffer.from(hexColor.slice(1), 'hex').join(', ')})`;
}

/** Wallet shows `value` as plain text; only `attributedValue` is read as markup. */
function createFields(valuesByKey) {
  return Object.entries(valuesByKey)
    .filter(([, value]) => value)
    .map(([key, value]) => ({ key, value }));
}

/** Returns a signed generic pass. A pass for the same `token` replaces the earlier one in Wallet. */
export async function renderApplePass(
  { passTypeIdentifier, teamIdentifier, ...certificates },
  { card, token, url },
) {
  const pass = new PKPass(await readIcons(), certificates, {
    passTypeIdentifier,
    teamIdentifier,
    serialNumber: token,
    organizationName: 'Metwell',
    logoText: 'Metwell',
    description: `Metwell · ${card.name}`,
    backgroundColor: formatRgbColor(CARD_GRADIENTS[card.color][0]),
    foregroundColor: TEXT_COLOR,
    labelColor: TEXT_COLOR,
  });
  pass.type = 'generic';
  pass.primaryFields.push(...createFields({ name: card.name }));
  pass.secondaryFields.push(...createFields({ title: card.title }));
  pass.auxiliaryFields.push(...createFields({ company: card.company }));
  pass.backFields.push(
    ...createFields({ email: card.email, phone: card.phone, links: card.links.join('\n'), url }),
  );
  pass.setBarcodes({ format: 'PKBarcodeFormatQR', message: url, messageEncoding: 'iso-8859-1' });
  return pass.getAsBuffer();
}
