import { Router } from 'express';

import { createAppLinksRouter } from './appLinksRouter.js';
import { createCardRouter } from './cardRouter.js';
import { createSignInRouter } from './signInRouter.js';

export function createAccountRouter(dependencies) {
  return Router().use(
    createAppLinksRouter(dependencies),
    createCardRouter(dependencies),
    createSignInRouter(dependencies),
  );
}
