/** An in-memory watch. Set `status` to 'notPaired', 'appNotInstalled' or 'failed' to refuse cards. */
export function createFakeWatchConnectivity() {
  const watchConnectivity = {
    isSupported: true,
    status: 'sent',
    card: null,

    async sendCard(card) {
      if (watchConnectivity.status === 'failed') throw new Error('Fake watch transfer failed');
      if (watchConnectivity.status === 'sent') watchConnectivity.card = card;
      return watchConnectivity.status;
    },

    async clearCard() {
      watchConnectivity.card = null;
    },
  };
  return watchConnectivity;
}
