export const CRM_NAMES = {
  salesforce: 'Salesforce',
  hubspot: 'HubSpot',
  pipedrive: 'Pipedrive',
  zoho: 'Zoho CRM',
};
export const CRM_PROVIDERS = Object.keys(CRM_NAMES);

export const IMPORT_PROVIDER_NAMES = { google: 'Google', microsoft: 'Microsoft' };
export const IMPORT_PROVIDERS = Object.keys(IMPORT_PROVIDER_NAMES);

/** The app splits a larger selection into several requests. */
export const MAX_CONTACTS_PER_EXPORT_REQUEST = 500;

/** A contact has one `crmExports` record per CRM. */
export function getCrmExportId(provider, contactId) {
  return `${provider}_${contactId}`;
}
