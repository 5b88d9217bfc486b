export * from './conversations.js';
export * from './devices.js';
export * from './members.js';
