import { Linking } from 'react-native';

import { formatMailtoUrl } from '../domain/followUps/formatMailtoUrl';

export const mailComposer = {
  /** Opens the default mail client. A browser cannot report whether the mail was sent. */
  async composeMail(mail) {
    await Linking.openURL(formatMailtoUrl(mail));
    return 'unknown';
  },
};
