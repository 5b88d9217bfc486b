import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { createFakeBrowser } from '../../dev/fakes/createFakeBrowser';
import { createFakeCalendar } from '../../dev/fakes/createFakeCalendar';
import { createFakeCamera } from '../../dev/fakes/createFakeCamera';
import { createFakeFiles } from '../../dev/fakes/createFakeFiles';
import { createFakeLocation } from '../../dev/fakes/createFakeLocation';
import { createFakeMailComposer } from '../../dev/fakes/createFakeMailComposer';
import { createFakeMapAssets } from '../../dev/fakes/createFakeMapAssets';
import { createFakeNetwork } from '../../dev/fakes/createFakeNetwork';
import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications';
import { createFakePhoneContacts } from '../../dev/fakes/createFakePhoneContacts';
import { createFakeReportFiles } from '../../dev/fakes/createFakeReportFiles';
import { createFakeSecureRandom } from '../../dev/fakes/createFakeSecureRandom';
import { createFakeSecureStorage } from '../../dev/fakes/createFakeSecureStorage';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createFakeTextRecognizer } from '../../dev/fakes/createFakeTextRecognizer';
import { createFakeWatchConnectivity } from '../../dev/fakes/createFakeWatchConnectivity';
import { appLock } from '../../src/adapters/appLock';
import { clock } from '../../src/adapters/clock';
import { SITE_URL } from './backend';

export function createTestAdapters() {
  return {
    appLock,
    clock,
    siteUrl: SITE_URL,
    clipboard: { copyText: jest.fn(async () => {}) },
    haptics: { signalSuccess: jest.fn(), signalWarning: jest.fn() },
    deviceLocale: {
      getLanguageTag: () => 'en-US',
      getCountry: () => 'DE',
      getTimeZone: () => 'UTC',
    },
    billing: createFakeBilling(),
    browser: createFakeBrowser(),
    calendar: createFakeCalendar(),
    camera: createFakeCamera(),
    files: createFakeFiles(),
    location: createFakeLocation(),
    mailComposer: createFakeMailComposer(),
    mapAssets: createFakeMapAssets(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    phoneContacts: createFakePhoneContacts(),
    reportFiles: createFakeReportFiles(),
    secureRandom: createFakeSecureRandom(),
    secureStorage: createFakeSecureStorage(),
    storage: createFakeStorage(),
    textRecognizer: createFakeTextRecognizer(),
    watchConnectivity: createFakeWatchConnectivity(),
  };
}
