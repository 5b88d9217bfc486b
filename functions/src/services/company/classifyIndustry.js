import { foldText } from '@metwell/core/text/foldText';

// Stems of industry names and of schema.org organization types. The first match wins.
const PATTERNS_BY_SECTOR = {
  aerospace: /aerospace|aviation|defen[cs]e|luftfahrt|aeronauti/,
  agriculture: /agri|farming|landwirtschaft/,
  automotive: /automoti|automobil|auto(?:dealer|repair|bodyshop|parts)|motor vehicle/,
  energy: /energ|solar|renewable|utilities|\boil\b|petrol/,
  healthcare:
    /health|medic|pharma|biotech|hospital(?!ity)|dentist|physician|gesundheit|sante|salud/,
  'real-estate': /real ?estate|immobili|inmobili|imobili/,
  finance: /financ|finanz|fintech|bank|insurance|invest(?!ig)|accounting|versicherung|seguros/,
  legal: /legal|\blaw\b|attorney|notary/,
  education: /educa|college|universit|school|bildung/,
  government: /government|public administration/,
  telecom: /tele[ck]om/,
  logistics: /logisti|freight|shipping|transport|supply chain|movingcompany/,
  travel: /travel|touris|turismo|hotel|lodging|resort|airline|hospitality/,
  food: /food|beverage|restaurant|bakery|brewery|winery|coffee|aliment|lebensmittel/,
  construction: /constru|contractor|architect|plumber|electrician|hvac/,
  marketing: /marketing|advertis|public relations|werbung|publici/,
  media: /media(?!t)|publishing|broadcast|entertainment|radiostation|television/,
  technology: /software|technolog|tecnolog|internet|computer(?!store)|semiconductor|\bit\b/,
  consulting: /consult|beratung|conseil|employmentagency/,
  manufacturing: /manufactur|machinery|industrial|chemical|maschinenbau/,
  retail: /retail|store|commerce|handel/,
};

/** Returns the app's sector for an industry name or a schema.org type, or null. */
export function classifyIndustry(text) {
  const foldedText = foldText(text);
  const sectors = Object.keys(PATTERNS_BY_SECTOR);
  return sectors.find((sector) => PATTERNS_BY_SECTOR[sector].test(foldedText)) ?? null;
}
