import * as MailComposer from 'expo-mail-composer';
import { Linking, Platform } from 'react-native';

import { formatMailtoUrl } from '../domain/followUps/formatMailtoUrl';

async function openDefaultMailApp(mail) {
  try {
    await Linking.openURL(formatMailtoUrl(mail));
    return 'unknown';
  } catch {
    return 'unavailable';
  }
}

export const mailComposer = {
  /**
   * Opens the device's mail composer.
   *
   * @param {{ recipients: string[], subject: string, body: string }} mail
   * @returns {Promise<'sent' | 'cancelled' | 'unknown' | 'unavailable'>}
   */
  async composeMail(mail) {
    // iOS has a composer only with an Apple Mail account; other mail apps handle `mailto:`.
    if (!(await MailComposer.isAvailableAsync())) return openDefaultMailApp(mail);

    const { status } = await MailComposer.composeAsync(mail);
    // Android reports SENT for every outcome, including cancellation.
    if (Platform.OS === 'android') return 'unknown';
    return status === MailComposer.MailComposerStatus.SENT ? 'sent' : 'cancelled';
  },
};
