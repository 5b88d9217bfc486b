import { requireOptionalNativeModule } from 'expo';

// modules/watch-connectivity is built for iOS only; the module is null on Android and the web.
const nativeModule = requireOptionalNativeModule('MetwellWatch');

export const watchConnectivity = {
  isSupported: nativeModule !== null,

  /**
   * Queues the card for the paired Apple Watch, replacing the previous one. Rejects if the
   * transfer fails.
   *
   * @param {{ name: string, url: string }} card
   * @returns {Promise<'sent' | 'notPaired' | 'appNotInstalled'>}
   */
  sendCard: (card) => nativeModule.sendCard(card),

  /** Removes the card from the watch. Does nothing without a watch. */
  async clearCard() {
    await nativeModule?.clearCard();
  },
};
