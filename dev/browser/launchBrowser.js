import { chromium } from 'playwright-core';
import which from 'which';

/** Starts the Chromium on PATH, or at CHROMIUM_PATH. Its camera shows `cameraImagePath`, an .mjpeg file. */
export function launchBrowser({ cameraImagePath } = {}) {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath)
    throw new Error('The command "chromium" was not found. Install it, or set CHROMIUM_PATH.');

  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      ...(cameraImagePath ? [`--use-file-for-fake-video-capture=${cameraImagePath}`] : []),
    ],
  });
}
