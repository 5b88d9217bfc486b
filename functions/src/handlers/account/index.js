export * from './card.js';
export * from './emailChange.js';
export * from './providerSignIn.js';
