import { createDemoRecords } from '../../demo/createDemoRecords.js';
import { seedRecords } from '../../demo/seedRecords.js';
import { holdRequests, QUERY_URL, SERVER_ERROR_RESPONSE } from '../captureRequestStates.js';

const ATTENDEES_CSV = `Energy Week attendees

First name;Last name;Company;Job title;E-mail;Mobile;Stand
Amara;Okafor;Nordwind Energie;Head of Grid Storage;a.okafor@nordwind.example;0171 2345678;4B
Ingrid;Solberg;Fjellkraft;Head of Trading;ingrid@fjellkraft.example;4,79123E+11;2A
Mateo;Ibarra;Sol Andino;Founder;mateo@solandino.example;;7C
;;Messe Service;;info@messe.example;;
`;

async function chooseFile({ page, t, press }, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await press(t('contacts:import.chooseFile'));
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function swipeRow(page, name) {
  const row = page.getByText(name, { exact: true }).first();
  await row.hover();
  const { y } = await row.boundingBox();
  const isRightToLeft = (await page.getByTestId('app-root').getAttribute('dir')) === 'rtl';
  const [startX, endX] = isRightToLeft ? [120, 300] : [300, 120];
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 4 });
  await page.mouse.up();
}

const scrollTo = (page, text) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

async function waitForDownload({ page, t, waitForText }) {
  await waitForText(t('followUps:banner.ready', { count: 3 }));
  await page.getByText(t('contacts:list.downloading', { count: 42 })).waitFor({ state: 'hidden' });
}

/** Opens a sheet with the control that is named `label`, captures it and closes it. */
async function captureSheet({ t, press, capture }, label, name) {
  await press(label);
  await capture(name);
  await press(t('actions.close'));
}

async function captureFirstDownload({ page, t, press, waitForText, capture }) {
  await waitForText(t('states.errorTitle'));
  await capture('download-error');
  // The later route takes precedence, and holds the requests until the skeleton is captured.
  const loadingCapture = press(t('actions.retry')).then(() => capture('loading'));
  await page.route(QUERY_URL, (route) => loadingCapture.then(() => route.continue()));
  await loadingCapture;
}

export const tours = [
  {
    name: 'empty',
    account: 'empty',
    // An account without any record finishes its first download without a query.
    seed: ({ dependencies, user }) =>
      seedRecords(dependencies, user, { usage: [{ id: '2026-01-01', scanIds: [] }] }),
    preparePage: (page) => page.route(QUERY_URL, (route) => route.fulfill(SERVER_ERROR_RESPONSE)),
    async run(controls) {
      const { page, t, press, waitForText, openPath, capture } = controls;
      await captureFirstDownload(controls);
      await waitForText(t('contacts:list.emptyTitle'));
      await page.context().setOffline(true);
      await waitForText(t('states.offline'));
      await capture('empty-offline');
      await page.context().setOffline(false);
      await openPath('/groups');
      await capture('groups-empty');
      await openPath('/contacts/deleted');
      await capture('missing');
      await openPath('/import');
      await chooseFile(controls, 'attendees.csv', ATTENDEES_CSV);
      await press(t('contacts:import.submit', { count: 3 }));
      await waitForText(t('contacts:import.undo'));
      await capture('import-result');
      await captureSheet(controls, t('contacts:import.undo'), 'import-undo');
    },
  },
  {
    name: 'offline',
    account: 'paid',
    preparePage: (page) => holdRequests(page, QUERY_URL),
    async run({ page, t, waitForText, capture }) {
      await waitForText(t('contacts:segments.people'));
      await page.context().setOffline(true);
      await waitForText(t('contacts:list.offlineFirstDownload'));
      await capture('download-offline');
    },
  },
  {
    name: 'list',
    account: 'paid',
    async run(controls) {
      const { page, t, press, fill, capture } = controls;
      await waitForDownload(controls);
      await capture('list');
      await captureSheet(controls, t('contacts:groupings.event'), 'grouping');
      await captureSheet(controls, 'Energy Week Essen', 'section-menu');
      await swipeRow(page, 'Amara Okafor');
      await capture('swipe');
      await fill(t('contacts:list.search'), 'nordwnd');
      await capture('search');
      await fill(t('contacts:list.search'), 'zzzz');
      await capture('no-matches');
      await press(t('actions.clear'));
      await captureSheet(controls, t('fields.company'), 'company-filter');
      await press(t('contacts:list.options'));
      await capture('options');
      await press(t('contacts:selection.start'));
      await press(t('contacts:selection.selectAll'));
      await capture('selection');
      await press(t('contacts:selection.export'));
      await capture('export');
      await press(t('actions.back'));
      await press(t('contacts:list.options'));
      await press(t('contacts:groups.title'));
      await capture('groups');
      await captureSheet(controls, t('actions.more'), 'group-menu');
      await press('Investors');
      await capture('subset');
      await press(t('actions.back'));
      await press(t('contacts:groups.create'));
      await capture('group-editor');
    },
  },
  {
    name: 'detail',
    account: 'paid',
    async run(controls) {
      const { page, t, press, capture } = controls;
      await waitForDownload(controls);
      await press('Amara Okafor');
      await page.getByText(/· \W*Essen/).waitFor();
      await capture('detail');
      await scrollTo(page, t('contacts:history.title'));
      await capture('history');
      await press(t('contacts:history.addNote'));
      await press(t('contacts:history.kinds.meeting'));
      await capture('history-entry');
      await press(t('actions.close'));
      await capture('discard');
      await press(t('actions.discard'));
      await press(t('contacts:reminders.remindMe'));
      await capture('reminder');
      await press(t('contacts:reminders.custom'));
      await capture('reminder-custom');
      await press(t('actions.close'));
      await press(t('actions.more'));
      await capture('menu');
      await captureSheet(controls, t('contacts:detail.changeGroup'), 'group-picker');
      await press(t('actions.edit'));
      await capture('edit');
    },
  },
  {
    name: 'addresses',
    account: 'empty',
    seed({ dependencies, user }) {
      const currentTime = dependencies.getCurrentTime();
      const records = createDemoRecords({ user, contactCount: 1, currentTime });
      records.contacts[0].emails.push('amara.okafor@grid-storage.nordwind.example');
      records.contacts[0].phones.push('+442079460458');
      return seedRecords(dependencies, user, records);
    },
    async run(controls) {
      const { t, press } = controls;
      await press('Amara Okafor');
      await captureSheet(controls, t('contacts:detail.email'), 'email-chooser');
      await captureSheet(controls, t('contacts:detail.call'), 'phone-chooser');
    },
  },
  {
    name: 'import',
    account: 'paid',
    async run(controls) {
      const { page, t, press, waitForText, capture } = controls;
      await press(t('contacts:add.title'));
      await capture('add');
      await press(t('contacts:import.title'));
      await capture('import');
      await chooseFile(controls, 'attendees.xlsx', 'PK\x03\x04');
      await waitForText(t('contacts:errors.spreadsheetFile'));
      await capture('import-error');
      await press(t('actions.back'));
      await chooseFile(controls, 'attendees.csv', ATTENDEES_CSV);
      await waitForText('Ingrid Solberg');
      await capture('import-preview');
      await scrollTo(page, t('contacts:import.duplicates'));
      await capture('import-columns');
      await captureSheet(controls, 'Amara Okafor', 'import-duplicate');
      await captureSheet(controls, 'Stand', 'import-column-field');
      await scrollTo(page, t('contacts:import.skippedRows'));
      await capture('import-problems');
    },
  },
];
