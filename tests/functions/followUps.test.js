import { once } from 'node:events';

import * as logger from 'firebase-functions/logger';
import { SMTPServer } from 'smtp-server';

import { createMailer } from '../../functions/src/integrations/createMailer.js';
import { createEmailAddress, readMail } from '../support/backend.js';
import { createTestServer, matchRefusal } from '../support/functions.js';

jest.mock('firebase-functions/logger');

const START_TIME = new Date('2027-02-16T09:00:00Z');

let currentTime;
let user;
let recipient;
const server = createTestServer({ getCurrentTime: () => currentTime });
const catcherMailer = server.dependencies.mailer;

beforeEach(async () => {
  currentTime = START_TIME;
  server.dependencies.mailer = catcherMailer;
  user = await server.createUser({ timeZone: 'Europe/Berlin' });
  recipient = createEmailAddress();
});

function sendFollowUp(fields, sender = user) {
  const mail = {
    followUpId: 'followUp-1',
    recipients: [recipient],
    subject: 'Hello',
    body: 'Hi Amara',
  };
  return server.callFunction('sendFollowUp', { ...mail, ...fields }, sender);
}

function seedMailCount(mailCount, sender = user) {
  return server.seedRecords(sender, { usage: [{ id: 'mails', day: '2027-02-16', mailCount }] });
}

async function readMailCount() {
  const [usage] = await server.readRecords(user, 'usage');
  return usage.mailCount;
}

describe('draftFollowUp', () => {
  const input = {
    contact: { fullName: 'Amara Okafor' },
    meeting: { at: '2027-02-15T23:30:00Z', topic: 'battery storage' },
    sender: { name: 'Lena Fischer' },
    locale: 'en',
    currentTime: START_TIME.toISOString(),
  };
  const draftFollowUp = (fields) =>
    server.callFunction('draftFollowUp', { ...input, ...fields }, user);

  test('the next variant rewords the same content', async () => {
    const [first, second] = [await draftFollowUp(), await draftFollowUp({ variant: 1 })];

    expect(second.body).not.toBe(first.body);
    expect(second.body).toContain('battery storage');
  });

  test("dates the meeting in the user's time zone", async () => {
    expect((await draftFollowUp()).body).toContain('today');
  });

  test('refuses an introduction without a second contact', async () => {
    await expect(draftFollowUp({ kind: 'introduction' })).rejects.toEqual(
      matchRefusal('invalidInput'),
    );
  });
});

describe('sendFollowUp', () => {
  test("sets Reply-To to the user's verified address", async () => {
    await sendFollowUp({ replyTo: 'other@members.example' });

    expect(await readMail(recipient)).toMatchObject([
      {
        from: { name: 'Lena Fischer via Metwell' },
        replyTo: [{ address: user.email }],
        recipients: [recipient],
        subject: 'Hello',
      },
    ]);
  });

  test('copies the sender on request', async () => {
    await sendFollowUp({ shouldCopySender: true });

    expect(await readMail(user.email)).toHaveLength(1);
  });

  test('a retry neither sends nor counts again', async () => {
    const firstResult = await sendFollowUp();
    currentTime = new Date('2027-02-16T10:00:00Z');

    expect(await sendFollowUp()).toEqual(firstResult);
    expect(await readMail(recipient)).toHaveLength(1);
    expect(await readMailCount()).toBe(1);
  });

  test('concurrent calls send one mail', async () => {
    await Promise.allSettled([sendFollowUp(), sendFollowUp()]);

    expect(await readMail(recipient)).toHaveLength(1);
  });

  test.each([
    ['a line break in the subject', { subject: 'Hello\r\nBcc: other@members.example' }],
    ['a list in one recipient', { recipients: ['one@members.example, two@members.example'] }],
    [
      'three recipients',
      { recipients: ['a@members.example', 'b@members.example', 'c@members.example'] },
    ],
    ['an empty body', { body: ' ' }],
  ])('refuses %s', async (description, fields) => {
    await expect(sendFollowUp(fields)).rejects.toEqual(matchRefusal('invalidInput'));
  });

  test("a line break in the sender's name adds no header", async () => {
    await sendFollowUp({}, await server.createUser({ name: 'Lena\r\nCc: other@members.example' }));

    const [mail] = await readMail(recipient);
    expect(mail.headers.map(({ key }) => key)).not.toContain('cc');
  });

  test.each([
    ['free', 30],
    ['professional', 300],
  ])('the %s tier sends %i mails a day', async (tier, limit) => {
    const sender = await server.createUser({ tier });
    await seedMailCount(limit - 1, sender);
    await sendFollowUp({}, sender);

    await expect(sendFollowUp({ followUpId: 'followUp-2' }, sender)).rejects.toEqual(
      matchRefusal('mailLimitReached'),
    );
  });

  test('the limit resets at local midnight', async () => {
    await seedMailCount(30);
    currentTime = new Date('2027-02-16T23:00:00Z');
    await sendFollowUp();

    expect(await readMailCount()).toBe(1);
  });
});

describe('SMTP failures', () => {
  /** Sends through an SMTP server that has `handlers`, and returns the refusal. */
  async function sendThroughFailingServer(
    handlers,
    { isListening = true, sendMail = sendFollowUp, ...fields } = {},
  ) {
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 10,
      ...handlers,
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const { address: host, port } = listener.address();
    if (!isListening) await once(listener.close(), 'close');

    const smtp = { host, port, requireTLS: false, fromAddress: 'hello@metwell.example' };
    server.dependencies.mailer = createMailer({ getConfig: () => ({ smtp }) });
    const refusal = await sendMail(fields).catch((error) => error);
    server.dependencies.mailer = catcherMailer;
    smtpServer.close();
    return refusal;
  }

  test('a rejected address does not count against the limit', async () => {
    const refusal = await sendThroughFailingServer({
      onRcptTo: (address, session, callback) => callback(new Error('No such user')),
    });

    expect(refusal).toEqual(matchRefusal('mailRejected'));
    expect(await readMailCount()).toBe(0);
  });

  test('a rejected sign-in mail is reported without its address', async () => {
    const refusal = await sendThroughFailingServer(
      {
        onRcptTo: ({ address }, session, callback) => callback(new Error(`${address} is unknown`)),
      },
      { sendMail: () => server.callFunction('requestSignInCode', { email: recipient }) },
    );

    expect(refusal).toEqual(matchRefusal('mailRejected'));
    expect(JSON.stringify([logger.warn.mock.calls, logger.error.mock.calls])).not.toContain(
      recipient,
    );
  });

  test("acceptance of only the sender's copy is a rejection", async () => {
    const onRcptTo = ({ address }, session, callback) =>
      callback(address === recipient ? new Error('No such user') : null);

    expect(await sendThroughFailingServer({ onRcptTo }, { shouldCopySender: true })).toEqual(
      matchRefusal('mailRejected'),
    );
  });

  test('a mail is sent on retry after the server was unreachable', async () => {
    const refusal = await sendThroughFailingServer({}, { isListening: false });
    await sendFollowUp();

    expect(refusal).toEqual(matchRefusal('mailServiceUnavailable'));
    expect(await readMail(recipient)).toHaveLength(1);
  });

  test('a sign-in mail that cannot be sent gets the general error', async () => {
    const sendMail = () => server.callFunction('requestSignInCode', { email: recipient });

    expect(await sendThroughFailingServer({}, { isListening: false, sendMail })).toEqual(
      matchRefusal('unexpected'),
    );
  });

  test('a mail is not sent again after the connection broke during DATA', async () => {
    const refusal = await sendThroughFailingServer({
      onData(stream) {
        stream
          .resume()
          .on('end', () => this.connections.forEach((connection) => connection.close()));
      },
    });
    currentTime = new Date('2027-02-16T10:00:00Z');

    expect(refusal).toEqual(matchRefusal('deliveryUnknown'));
    await expect(sendFollowUp()).rejects.toEqual(matchRefusal('deliveryUnknown'));
  });
});
