import { backend, launchApp } from '../support/launchApp';
import { buildContact } from '../support/records';

async function openConnectInArabic() {
  const user = await backend.createUser({ locale: 'ar' });
  await backend.seedRecords(user, { contacts: [buildContact({ fullName: 'ليلى حداد' })] });
  const device = await launchApp({ user });
  await device.findByRole('heading', { name: 'تواصل' });
  await device.findByText('ليلى حداد');
  return device;
}

test('Connect is laid out from right to left in Arabic', async () => {
  const device = await openConnectInArabic();

  expect(device.getByTestId('app-root')).toHaveStyle({ direction: 'rtl' });
});

test('the text of Connect follows the system size', async () => {
  const device = await openConnectInArabic();

  const fixedTexts = device
    .getAllByText(/./)
    .filter(({ props }) => props.allowFontScaling === false);
  expect(fixedTexts.map(({ props }) => props.children)).toEqual([]);
  expect(device.getByText('ليلى حداد').props.maxFontSizeMultiplier).toBeUndefined();
});
