import { cardReplySchema } from '@metwell/core/card/cardSchema';
import { formatCardVcard } from '@metwell/core/card/publishedCard';
import { Router, urlencoded } from 'express';

import { REPLY_INPUTS } from '../../renderers/cardPage/renderReplyForm.js';
import { sendCardPage } from '../../renderers/cardPage/sendCardPage.js';
import { negotiateLanguage } from '../../renderers/pages/negotiateLanguage.js';
import { sendLinkUnavailablePage } from '../../renderers/pages/sendLinkUnavailablePage.js';
import { PRIVATE_RESPONSE_HEADERS } from '../../renderers/pages/sendPage.js';
import { getAppConfig } from '../../services/card/appConfig.js';
import { findSharedCard } from '../../services/card/cardLinks.js';
import { saveCardReply } from '../../services/card/saveCardReply.js';
import { APPLE_PASS_FILE_NAME, createApplePass } from '../../services/card/walletPasses.js';
import { consumeRateLimit } from '../../services/rateLimits.js';
import { getClientAddress } from '../getClientAddress.js';

export const RENDER_LIMIT = { name: 'cardFileRenders', maxCount: 600, windowSeconds: 3_600 };

function readReplyValues(body) {
  const entries = REPLY_INPUTS.map(({ name }) => [
    name,
    typeof body?.[name] === 'string' ? body[name] : '',
  ]);
  return Object.fromEntries(entries);
}

function formatVcardFileName({ name }) {
  return `${name.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim() || 'contact'}.vcf`;
}

/** The public card: `/c/:token`, its reply form and its files. */
export function createCardRouter(dependencies) {
  async function loadSharedCard(request, response, next) {
    response.locals.sharedCard = await findSharedCard(dependencies, request.params.token);
    if (!response.locals.sharedCard) return sendLinkUnavailablePage(request, response);
    response.set(PRIVATE_RESPONSE_HEADERS);
    next();
  }

  async function limitRenders(request, response, next) {
    const subject = `${response.locals.sharedCard.token}:${getClientAddress(request)}`;
    await consumeRateLimit(dependencies, RENDER_LIMIT, subject);
    next();
  }

  function showPage(request, response, pageState) {
    sendCardPage(response, {
      ...pageState,
      sharedCard: response.locals.sharedCard,
      language: negotiateLanguage(request),
      appConfig: getAppConfig(dependencies),
    });
  }

  async function handleReply(request, response) {
    const values = readReplyValues(request.body);
    const { data: reply, error: validationError } = cardReplySchema.safeParse(values);
    if (validationError) {
      const errors = Object.fromEntries(
        validationError.issues.map(({ path, message }) => [path[0], message]),
      );
      return showPage(request, response, { status: 400, form: { values, errors } });
    }

    const { ownerId } = response.locals.sharedCard;
    try {
      await saveCardReply(dependencies, {
        ownerId,
        reply,
        clientAddress: getClientAddress(request),
      });
      response.redirect(303, '?sent');
    } catch (error) {
      if (error.reason !== 'rateLimited') throw error;
      showPage(request, response, {
        status: 429,
        form: { values, errors: { form: error.reason } },
      });
    }
  }

  const routes = Router()
    .get('/', (request, response) =>
      showPage(request, response, { isReplySent: 'sent' in request.query }),
    )
    .post('/', urlencoded(), handleReply)
    .get('/card.json', (request, response) => response.json(response.locals.sharedCard.card))
    .get('/contact.vcf', (request, response) => {
      const { card } = response.locals.sharedCard;
      response.attachment(formatVcardFileName(card)).type('text/vcard').send(formatCardVcard(card));
    })
    .get(`/${APPLE_PASS_FILE_NAME}`, limitRenders, async (request, response) => {
      const pass = await createApplePass(dependencies, response.locals.sharedCard);
      response.type('application/vnd.apple.pkpass').send(pass);
    })
    .get('/preview.png', limitRenders, async (request, response) => {
      const { renderPreviewImage } = await import('../../renderers/cardPage/renderPreviewImage.js');
      response.type('png').send(await renderPreviewImage(response.locals.sharedCard.card));
    });

  return Router().use('/c/:token', loadSharedCard, routes);
}
