import { backend, launchApp } from '../support/launchApp';

const readPage = async (url) => (await fetch(url)).text();

test('a revoked globe link reads "Link no longer available"', async () => {
  const device = await launchApp({ user: await backend.createUser() });
  await device.press('Events');
  await device.press('Globe');
  await device.press('Share my globe');
  await device.press('Live link');
  await device.press('Create live link');
  await device.press('View page');
  const [url] = device.adapters.browser.openedUrls;
  expect(await readPage(url)).toContain('My year in events');

  await device.press('Revoke link');
  await device.press('Revoke');
  await device.findByText('No live links');

  expect(await readPage(url)).toContain('Link no longer available');
});
