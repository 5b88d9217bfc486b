/** Reads schema.org JSON-LD, in which any value can be a scalar, an object or a list. */
import castArray from 'lodash/castArray.js';
import uniq from 'lodash/uniq.js';

import { classifyIndustry } from './classifyIndustry.js';

const ORGANIZATION_TYPE =
  /Organization|Corporation|Business|Store|Agency|University|School|NGO|Airline|(?:Legal|Financial|Professional)Service|Restaurant|Hotel|Dentist|Hospital|Clinic|Attorney|RealEstateAgent|BankOr|Contractor|Auto(?:Dealer|Repair)|Bakery|Brewery|Winery|Plumber|Electrician|Notary|Physician/;

function readText(value) {
  const [first] = castArray(value);
  const scalar = first?.name ?? first?.['@value'] ?? first;
  return ['string', 'number'].includes(typeof scalar) ? String(scalar) : '';
}

function readTypes(node) {
  return castArray(node?.['@type']).map(readText).join(' ');
}

function listNodes(json) {
  try {
    return castArray(JSON.parse(json)).flatMap((node) => node?.['@graph'] ?? node);
  } catch {
    return [];
  }
}

/** `{ "@id": id }` stands for the node with that id. */
function resolveReference(value, nodes) {
  return (value?.['@id'] && nodes.find((node) => node?.['@id'] === value['@id'])) || value;
}

/** Returns the employee count as "250", "200-500" or "1000+", or `''`. */
function readSize(numberOfEmployees) {
  const [quantity] = castArray(numberOfEmployees);
  const [minimum, maximum] = [quantity?.minValue, quantity?.maxValue].map(readText);
  const range = minimum && (maximum ? `${minimum}-${maximum}` : `${minimum}+`);
  const size = (range || readText(quantity?.value ?? quantity))
    .replace(/(\d{1,4}(?:\.\d)?)k\b/gi, (_, thousands) => String(Math.round(1000 * thousands)))
    .replace(/–| to /, '-')
    .replace(/[,.\s]/g, '');
  return /\d{1,8}(?:-\d{1,8}|\+)?/.exec(size)?.[0] ?? '';
}

function readHeadquarters(organization) {
  const [address] = castArray(organization.address ?? castArray(organization.location)[0]?.address);
  if (typeof address === 'string') return address;
  const names = [address?.addressLocality, address?.addressCountry].map(readText);
  return uniq(names).filter(Boolean).join(', ');
}

/** Returns what a page's JSON-LD `scripts` state about its organization; `''` where they do not. */
export function readOrganization(scripts) {
  const nodes = scripts.flatMap(listNodes);
  const organization =
    [...nodes, ...nodes.map((node) => node?.publisher)].find((node) =>
      ORGANIZATION_TYPE.test(readTypes(node)),
    ) ?? {};
  const industry = readText(organization.industry);
  const logo = resolveReference(castArray(organization.logo)[0], nodes);
  return {
    name: readText(organization.name),
    description: readText(organization.description),
    industry,
    sector: classifyIndustry(industry) ?? classifyIndustry(readTypes(organization)),
    size: readSize(organization.numberOfEmployees),
    hq: readHeadquarters(organization),
    logoLocation: readText(logo?.url ?? logo?.contentUrl ?? logo),
  };
}
