export * from './card.js';
export * from './dataExport.js';
export * from './deletion.js';
export * from './emailChange.js';
export * from './providerSignIn.js';
