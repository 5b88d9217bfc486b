export * from './contactImports.js';
export * from './crm.js';
