import { launchBrowser } from '../../dev/browser/launchBrowser.js';
import { openWebApp } from '../../dev/browser/openWebApp.js';
import { connectBackend } from '../support/backend.js';
import { renderCardPhoto } from '../support/renderCardPhoto.js';

const CARD_LINES = [
  ['Jürgen Müller', 54],
  ['Head of Grid Storage', 30],
  ['Nordwind Energie GmbH', 26],
  ['Tel +49 201 5550142', 24],
  ['juergen.mueller@nordwind.example', 24],
];
const CARD_FIELDS = {
  Name: 'Jürgen Müller',
  Title: 'Head of Grid Storage',
  Company: 'Nordwind Energie GmbH',
  Email: 'juergen.mueller@nordwind.example',
};
const RECOGNITION_TIMEOUT_MS = 90_000;

const backend = connectBackend();
let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

const abortRequest = (route) => route.abort();

/**
 * Opens Scan for a new user. The first request for `failingUrl` fails.
 * `requests` collects the HTTP requests of the page and its workers.
 */
async function openScan({ failingUrl } = {}) {
  const user = await backend.createUser();
  const requests = [];
  const app = await openWebApp(browser, {
    customToken: await backend.dependencies.auth.createCustomToken(user.id),
    async preparePage(page) {
      page.setDefaultTimeout(RECOGNITION_TIMEOUT_MS);
      page
        .context()
        .on('request', (request) => request.url().startsWith('http') && requests.push(request));
      if (failingUrl) await page.context().route(failingUrl, abortRequest, { times: 1 });
    },
  });
  await app.press('Scan');
  await app.waitForText('Fit a card, badge or code in the frame');
  return { ...app, user, requests };
}

function dropPhoto(page, photo) {
  return page.evaluate((base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([bytes], 'card.jpg', { type: 'image/jpeg' }));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, photo.toString('base64'));
}

async function readReviewFields(page) {
  const entries = await Promise.all(
    Object.keys(CARD_FIELDS).map(async (name) => [
      name,
      await page.getByRole('textbox', { name, exact: true }).inputValue(),
    ]),
  );
  return Object.fromEntries(entries);
}

function waitForUploadedContact(user) {
  return new Promise((resolve, reject) => {
    const unsubscribe = backend.firestore
      .collection(`users/${user.id}/contacts`)
      .onSnapshot(({ docs }) => {
        if (docs.length === 0) return;
        unsubscribe();
        resolve(docs[0].data());
      }, reject);
  });
}

describe('a chosen photo', () => {
  const photo = renderCardPhoto(CARD_LINES, { rotationDegrees: 4 });
  let contact;
  let requests;

  beforeAll(async () => {
    const app = await openScan();
    const [fileChooser] = await Promise.all([
      app.page.waitForEvent('filechooser'),
      app.press('Photos'),
    ]);
    await fileChooser.setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer: photo });
    await app.press('Save');
    contact = await waitForUploadedContact(app.user);
    requests = app.requests.map((request) => ({
      url: new URL(request.url()),
      byteCount: request.url().length + (request.postDataBuffer()?.length ?? 0),
      // The browser does not report the size of a file or form body.
      hasFileBody: /image|multipart|octet-stream/.test(request.headers()['content-type']),
    }));
  });

  test('becomes a contact', () => {
    expect(contact).toMatchObject({
      fullName: 'Jürgen Müller',
      title: 'Head of Grid Storage',
      company: 'Nordwind Energie GmbH',
      emails: ['juergen.mueller@nordwind.example'],
      phones: ['+492015550142'],
      source: 'scan',
    });
  });

  test('is in no request: none could hold a fifth of it', () => {
    const couldHoldPhoto = (request) => request.hasFileBody || request.byteCount > photo.length / 5;
    expect(requests.filter(couldHoldPhoto)).toEqual([]);
  });

  test("is read with the app's own files, without a request to another host", () => {
    const urls = requests.map(({ url }) => url);
    expect(urls.map(({ pathname }) => pathname)).toEqual(
      expect.arrayContaining(['/ocr/zxing_reader.wasm', '/ocr/eng.traineddata.gz']),
    );
    expect(urls.filter(({ hostname }) => !['localhost', '127.0.0.1'].includes(hostname))).toEqual(
      [],
    );
  });
});

test.each([
  ['dim and upside down', { brightness: 0.25, rotationDegrees: 187 }],
  [
    'light on dark and sideways',
    { paperColor: '#14213d', inkColor: '#ffffff', rotationDegrees: -78 },
  ],
])('a dropped photo that is %s is read', async (description, options) => {
  const { page } = await openScan();

  await dropPhoto(page, renderCardPhoto(CARD_LINES, options));

  expect(await readReviewFields(page)).toEqual(CARD_FIELDS);
});

test('a QR code in the photo is merged with the print', async () => {
  const { page } = await openScan();

  await dropPhoto(
    page,
    renderCardPhoto(CARD_LINES.slice(0, 3), { code: `mailto:${CARD_FIELDS.Email}` }),
  );

  expect(await readReviewFields(page)).toEqual(CARD_FIELDS);
});

test('a file that is not an image does not stop the next photo from being read', async () => {
  const { page, waitForText } = await openScan();
  await dropPhoto(page, Buffer.from('not an image'));
  await waitForText("We couldn't read that card");

  await dropPhoto(page, renderCardPhoto(CARD_LINES));

  expect(await readReviewFields(page)).toEqual(CARD_FIELDS);
});

test.each(['zxing_reader.wasm', 'deu.traineddata.gz'])(
  'a photo is read after the first download of %s has failed',
  async (fileName) => {
    const { page, requests } = await openScan({ failingUrl: `**/ocr/${fileName}` });

    await dropPhoto(page, renderCardPhoto(CARD_LINES));

    expect(await readReviewFields(page)).toEqual(CARD_FIELDS);
    expect(requests.filter((request) => request.url().endsWith(fileName))).toHaveLength(2);
  },
);

test('the loaded script is still read after another has failed to download', async () => {
  const { page, press, waitForText } = await openScan();
  await dropPhoto(page, renderCardPhoto([]));
  await waitForText("We couldn't read that card");
  await page.context().route('**/ocr/*', abortRequest);
  await press('Writing on the card');
  await Promise.all([
    page.context().waitForEvent('requestfailed', (request) => request.url().includes('/ocr/')),
    press('Korean'),
  ]);
  await press('Writing on the card');
  await press('Latin');

  await dropPhoto(page, renderCardPhoto(CARD_LINES));

  expect(await readReviewFields(page)).toEqual(CARD_FIELDS);
});
