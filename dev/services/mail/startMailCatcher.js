import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import { Router } from 'express';
import Handlebars from 'handlebars';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const renderInbox = Handlebars.compile(`<!doctype html>
<meta charset="utf-8"><meta http-equiv="refresh" content="5">
<meta name="viewport" content="width=device-width"><title>Metwell development inbox</title>
<body style="font-family: system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem">
<h1>Development inbox</h1>
{{#each messages}}
<hr><h2 dir="auto">{{subject}}</h2><p>To {{recipients}}</p>
<p dir="auto" style="white-space: pre-wrap">{{text}}</p>
{{else}}<p>No mail yet.</p>{{/each}}`);

/** Accepts all mail over SMTP and delivers none. `router` shows it as a page and as JSON. */
export async function startMailCatcher({ onMail }) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, callback) {
      const message = await PostalMime.parse(await buffer(stream));
      messages.unshift({ ...message, recipients: envelope.rcptTo.map(({ address }) => address) });
      onMail?.(messages[0]);
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const router = Router()
    .get('/', (request, response) => response.send(renderInbox({ messages })))
    .get('/messages', (request, response) =>
      response.json(messages.filter(({ recipients }) => recipients.includes(request.query.to))),
    );
  const smtp = {
    host: '127.0.0.1',
    port: listener.address().port,
    requireTLS: false,
    fromAddress: 'hello@metwell.example',
  };
  return { router, config: { smtp }, stop: () => smtpServer.close() };
}
