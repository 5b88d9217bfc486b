import { setTimeout as sleep } from 'node:timers/promises';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createCompanySiteClient } from './integrations/createCompanySiteClient.js';
import { createMailer } from './integrations/createMailer.js';

/**
 * Builds the object that every handler and service receives as its first argument.
 * `getConfig` is a function because secrets are readable only while a request runs.
 */
export function createDependencies({ getConfig, app = initializeApp() }) {
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    mailer: createMailer({ getConfig }),
    companySiteClient: createCompanySiteClient(),
    getCurrentTime: () => new Date(),
    getConfig,
    sleep,
  };
}
