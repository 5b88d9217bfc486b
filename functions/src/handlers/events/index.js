export * from './globe.js';
export * from './search.js';
