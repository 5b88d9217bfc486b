import { formatCity } from '@metwell/core/regions/formatRegion';

import { readRecords } from '../../../functions/src/services/records.js';
import { seedRecords } from '../../demo/seedRecords.js';
import { captureRequestStates, holdRequests } from '../captureRequestStates.js';

const PLANNED_EVENT = { id: 'e-world-energy-and-water-2027', name: 'E-world energy & water 2027' };
const CUSTOM_EVENT_NAME = 'Jantar da Associação Portuguesa de Energias Renováveis';
const MAP_ASSET_PATTERN = /\.mapdata/;
const ATTENDED_EVENT_IDS = [
  'windenergy-hamburg-2026',
  'adipec-2026',
  'money20-20-usa-2026',
  'africa-tech-festival-2026',
];

/** Copies the demo contacts, as people met at catalogue events. */
async function seedSchedule({ dependencies, user, demoUsers }) {
  const readDemoRecords = (collection) => readRecords(dependencies, demoUsers.paid.id, collection);
  const contacts = (await readDemoRecords('contacts')).map((contact, index) => ({
    ...contact,
    eventId: ATTENDED_EVENT_IDS[(index % 7) % ATTENDED_EVENT_IDS.length],
  }));
  await seedRecords(dependencies, user, {
    contacts,
    followUps: await readDemoRecords('followUps'),
    attendance: [
      ...ATTENDED_EVENT_IDS.map((id) => ({ id, status: 'attended', contactIds: [] })),
      {
        id: PLANNED_EVENT.id,
        status: 'planned',
        contactIds: contacts.slice(0, 4).map(({ id }) => id),
      },
    ],
  });
}

const waitForContent = (page) =>
  page
    .locator('[role="progressbar"]:not([aria-valuenow]):visible')
    .first()
    .waitFor({ state: 'hidden' });

const waitForMap = (page) => page.getByRole('button', { name: '©' }).first().waitFor();

/** Markers take no pointer events, so the press reaches the globe beneath. */
const pressFirstMarker = (page) =>
  page.getByRole('img').getByText(/^\d+$/).first().click({ force: true });

export const tours = [
  {
    name: 'empty',
    account: 'empty',
    async run({ page, t, user, press, fill, waitForText, capture }) {
      await press(t('tabs.events'));
      await capture('find-intro');
      await fill(t('events:find.region'), 'Mün');
      await capture('find-suggestions');
      await fill(t('events:find.region'), 'Narnia');
      await press(t('actions.search'));
      await waitForText(t('events:errors.unknownRegion'));
      await capture('find-unknown-region');
      await fill(t('events:find.region'), 'Tuvalu');
      await press(t('actions.search'));
      await waitForText(t('events:find.emptyTitle'));
      await capture('find-empty');
      await press(t('events:segments.globe'));
      await capture('globe-empty');
      await press(t('events:segments.schedule'));
      await capture('schedule-empty');
      await press(t('events:editor.add'));
      await press(t('actions.save'));
      await fill(t('events:editor.city'), 'Lis');
      await capture('editor');
      await press(formatCity({ city: 'Lisbon', country: 'PT' }, user.locale));
      await fill(t('events:editor.name'), CUSTOM_EVENT_NAME);
      await press(t('actions.save'));
      await press(CUSTOM_EVENT_NAME);
      await waitForMap(page);
      await capture('detail-custom');
    },
  },
  {
    name: 'find',
    account: 'empty',
    seed: seedSchedule,
    async run({ page, t, press, waitForText, capture }) {
      await press(t('tabs.events'));
      await press(t('actions.search'));
      await waitForText(PLANNED_EVENT.name);
      await capture('find');
      await press(t('events:segments.schedule'));
      await capture('schedule');
      await press(PLANNED_EVENT.name);
      await waitForMap(page);
      await capture('detail');
      await press(t('events:attendees.mark'));
      await capture('attendees');
      await press(t('actions.done'));
      await press(t('events:map.open'));
      await waitForContent(page);
      await capture('street-map');
      await press(t('events:map.zoomIn'));
      await capture('street-map-zoomed');
      await press(/©/);
      await capture('map-credits');
      await press(t('actions.close'));
      await press(t('actions.back'));
      await press(t('events:schedule.remove'));
      await capture('detail-removed');
    },
  },
  {
    name: 'past',
    account: 'empty',
    seed: seedSchedule,
    async run({ page, t, press, capture }) {
      await press(t('tabs.events'));
      await press(t('events:segments.schedule'));
      await press('Money20/20 USA 2026');
      await press(t('events:map.open'));
      await waitForContent(page);
      await capture('regional-map');
      await press(t('actions.back'));
      await page.context().setOffline(true);
      await capture('detail-offline');
      await page
        .getByText(t('events:peopleMet.title'))
        .evaluate((element) => element.scrollIntoView());
      await capture('people-met');
    },
  },
  {
    name: 'map-states',
    account: 'empty',
    seed: seedSchedule,
    async run({ page, t, press, openPath, waitForText, capture }) {
      await page.route(MAP_ASSET_PATTERN, (route) => route.abort());
      await press(t('tabs.events'));
      await press(t('events:segments.schedule'));
      await press(PLANNED_EVENT.name);
      await waitForText(t('events:errors.mapUnavailable'));
      await capture('detail-map-error');
      await openPath('/events?segment=globe');
      await press(PLANNED_EVENT.name);
      await waitForText(t('events:errors.mapUnavailable'));
      await capture('street-map-error');
      await holdRequests(page, MAP_ASSET_PATTERN);
      await press(t('actions.retry'));
      await capture('street-map-loading');
    },
  },
  {
    name: 'states',
    account: 'empty',
    async run(controls) {
      const { page, t, press, openPath, waitForText, capture } = controls;
      await press(t('tabs.events'));
      await page.context().setOffline(true);
      await capture('find-offline');
      await page.context().setOffline(false);
      await captureRequestStates(controls, 'find', /searchEvents/, () =>
        press(t('actions.search')),
      );
      await captureRequestStates(controls, 'detail', /getEventDetail/, () =>
        openPath('/events/removed'),
      );
      await press(t('actions.retry'));
      await waitForText(t('events:detail.missingTitle'));
      await capture('detail-missing');
      await press(t('events:find.action'));
      await waitForText(t('events:find.introTitle'));
      await captureRequestStates(controls, 'links', /listGlobeLinks/, () =>
        openPath('/live-links'),
      );
      await press(t('actions.retry'));
      await waitForText(t('events:links.emptyTitle'));
      await capture('links-empty');
    },
  },
  {
    name: 'globe',
    account: 'empty',
    seed: seedSchedule,
    async run(controls) {
      const { page, t, press, waitForText, capture } = controls;
      await press(t('tabs.events'));
      await press(t('events:segments.globe'));
      await waitForText(t('events:globe.hint'));
      await capture('globe');
      await pressFirstMarker(page);
      await waitForText(t('events:globe.chooseEvent'));
      await capture('globe-cluster');
      await press(t('actions.close'));
      await page.context().setOffline(true);
      await capture('globe-offline');
      await page.context().setOffline(false);
      await press(t('events:share.title'));
      await capture('share');
      await press(t('events:share.formats.story'));
      await capture('share-story');
      await press(t('events:share.formats.video'));
      await captureRequestStates(controls, 'share-video', /renderGlobe/, () =>
        press(t('events:share.submit.video')),
      );
      await press(t('events:share.formats.link'));
      await capture('share-link');
      await press(t('events:share.selectAll'));
      await capture('share-checklist');
      const creation = page.waitForResponse(
        (response) =>
          response.url().endsWith('/createGlobeLink') && response.request().method() === 'POST',
      );
      await press(t('events:share.submit.link'));
      const { result: link } = await (await creation).json();
      await waitForText(t('events:links.revoke'));
      await capture('links');
      await press(t('events:links.expiry'));
      await capture('links-expiry');
      await press(t('actions.close'));
      await press(t('events:links.revoke'));
      await capture('links-revoke');
      await page.goto(link.url);
      await capture('link-page');
    },
  },
];
