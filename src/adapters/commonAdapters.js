import { appLock } from './appLock';
import { browser } from './browser';
import { calendar } from './calendar';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { mailComposer } from './mailComposer';
import { mapAssets } from './mapAssets';
import { network } from './network';
import { notifications } from './notifications';
import { phoneContacts } from './phoneContacts';
import { reportFiles } from './reportFiles';
import { secureRandom } from './secureRandom';
import { secureStorage } from './secureStorage';
import { storage } from './storage';
import { textRecognizer } from './textRecognizer';

/** The adapters that load in every build. The entry point adds those with native code of their own. */
export const commonAdapters = {
  appLock,
  browser,
  calendar,
  camera,
  clipboard,
  clock,
  files,
  haptics,
  location,
  mailComposer,
  mapAssets,
  network,
  notifications,
  phoneContacts,
  reportFiles,
  secureRandom,
  secureStorage,
  storage,
  textRecognizer,
};
