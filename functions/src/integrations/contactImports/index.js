import { google } from './google.js';
import { microsoft } from './microsoft.js';

/** `fetchPage({ apiUrl, accessToken, cursor })` of each returns `{ contacts, nextCursor }`. */
export const importProviders = { google, microsoft };
