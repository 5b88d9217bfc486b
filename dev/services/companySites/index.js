import { Router } from 'express';

import { findSampleCompany } from './sampleCompanies.js';

function renderHomePage({ name, description, industry, city, employeeRange, color }) {
  const organization = {
    '@context': 'https://schema.org',
    '@type': 'Organization',
    name,
    description,
    industry,
    address: city && { '@type': 'PostalAddress', addressLocality: city },
    numberOfEmployees: employeeRange && { minValue: employeeRange[0], maxValue: employeeRange[1] },
    logo: color && '/logo.svg',
  };
  return `<!doctype html><title>${name}</title>
    <script type="application/ld+json">${JSON.stringify(organization)}</script><h1>${name}</h1>`;
}

function renderLogo({ color }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 96 96">
    <path fill="${color}" d="M0 0h96v96H0z"/><path fill="#fff" d="M48 26l22 22-22 22-22-22z"/></svg>`;
}

/** Serves each sample company's site under `/<domain>/`. Any other domain answers 404. */
export function createService({ baseUrl }) {
  const router = Router();
  router.use('/:domain', (request, response, next) => {
    response.locals.company = findSampleCompany(request.params.domain);
    return response.locals.company ? next() : response.sendStatus(404);
  });
  router.get('/:domain', (request, response) =>
    response.send(renderHomePage(response.locals.company)),
  );
  router.get('/:domain/logo.svg', (request, response) =>
    response.type('svg').send(renderLogo(response.locals.company)),
  );
  return { router, config: { companySites: { baseUrl } } };
}
