import { seedNetworkRecords } from '../../demo/seedNetworkRecords.js';
import { holdRequests, QUERY_URL } from '../captureRequestStates.js';

async function scrollDown(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

/** The map's texts take no pointer events, so the press reaches the map beneath. */
function pressMapText(page, text) {
  return page.getByTestId('network-map').getByText(text).first().click({ force: true });
}

async function dragMap(page, distance) {
  const { x, y, width, height } = await page.getByTestId('network-map').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

export const tours = [
  {
    name: 'map-and-insights',
    account: 'paid',
    async run({ page, t, press, capture }) {
      await press(t('contacts:segments.map'));
      await page.getByTestId('network-map').waitFor();
      await capture('map');
      await page.getByRole('radio').nth(1).click();
      await press(t('network:map.clusterBy.company'));
      await capture('map-introduce');
      await page.getByRole('radio').nth(2).click();
      await press(t('network:map.clusterBy.sector'));
      await pressMapText(page, t('sectors.energy'));
      await capture('map-bridges');
      await press(t('network:map.showList'));
      await capture('map-list');
      await press(t('actions.close'));
      await press(t('network:map.fullScreen'));
      await press(t('network:map.zoomIn'));
      await capture('map-full-screen');
      await press(t('actions.back'));
      await press(t('contacts:segments.insights'));
      await capture('insights');
      await scrollDown(page, 2000);
      await capture('insights-end');
      await page.context().setOffline(true);
      await press(t('contacts:segments.map'));
      await capture('map-offline');
    },
  },
  {
    name: 'reports',
    account: 'paid',
    async run({ page, t, press, openPath, waitForText, capture }) {
      await press(t('contacts:segments.insights'));
      await press(t('reports:entry.title'));
      await holdRequests(page, /generateReport/);
      await press(t('reports:create'));
      await capture('report-progress');
      await page.unroute(/generateReport/);
      await waitForText(t('reports:preview.download'));
      await capture('report-preview');
      await scrollDown(page, 2200);
      await capture('report-preview-map');
      await scrollDown(page, 2400);
      await capture('report-preview-contacts');
      await Promise.all([page.waitForEvent('download'), press(t('reports:preview.download'))]);
      await press(t('actions.back'));
      await capture('reports');
      await scrollDown(page, 2000);
      await capture('reports-history');
      await press(new RegExp(t('reports:history.delete', { title: '.+' })));
      await capture('report-delete');
      await press(t('actions.cancel'));
      await page.context().setOffline(true);
      await press(t('reports:create'));
      await waitForText(t('errors.unreachable'));
      await capture('reports-offline');
      await openPath('/reports/other-device');
      await waitForText(t('reports:preview.missingTitle'));
      await capture('report-missing');
    },
  },
  {
    name: 'first-contacts',
    account: 'empty',
    async run({ page, t, press, openPath, waitForText, capture, dependencies, user }) {
      await page.getByRole('tab', { name: t('contacts:segments.insights') }).waitFor();
      await openPath('/reports');
      await waitForText(t('reports:emptyTitle'));
      await capture('reports-empty');
      await press(t('actions.back'));
      await press(t('contacts:segments.insights'));
      await waitForText(t('network:insights.emptyTitle'));
      await capture('insights-empty');
      await press(t('contacts:segments.map'));
      await waitForText(t('network:map.emptyTitle'));
      await capture('map-empty');
      await seedNetworkRecords(dependencies, user, 3);
      await page.getByTestId('network-map').waitFor();
      await capture('map-small');
      await press(t('contacts:segments.insights'));
      await capture('insights-small');
      await seedNetworkRecords(dependencies, user, 150);
      await waitForText(t('network:insights.seeAll'));
      await press(t('contacts:segments.map'));
      await page.getByTestId('network-map').waitFor();
      await capture('map-medium');
    },
  },
  {
    name: 'first-download',
    account: 'paid',
    // The route never answers, so the first download stays pending.
    preparePage: (page) => holdRequests(page, QUERY_URL),
    async run({ page, t, press, waitForText, capture }) {
      await press(t('contacts:segments.insights'));
      await capture('insights-loading');
      await press(t('contacts:segments.map'));
      await capture('map-loading');
      await page.context().setOffline(true);
      await waitForText(t('actions.retry'));
      await capture('map-unavailable');
      await press(t('tabs.events'));
      await press(t('events:segments.schedule'));
      await capture('schedule-unavailable');
    },
  },
  {
    name: 'large-network',
    account: 'empty',
    seed: ({ dependencies, user }) => seedNetworkRecords(dependencies, user, 800),
    async run({ page, t, press, capture }) {
      await press(t('contacts:segments.map'));
      await page.getByTestId('network-map').waitFor();
      await capture('map-large');
      await pressMapText(page, /^\p{N}+$/u);
      await capture('map-large-cluster');
      await press(t('network:map.zoomIn'));
      await press(t('network:map.zoomIn'));
      await dragMap(page, 120);
      await capture('map-large-names');
    },
  },
];
