const MAX_REDIRECT_COUNT = 10;

export function createFakeBrowser() {
  const browser = {
    openedUrls: [],
    sharedTexts: [],
    settingsOpenCount: 0,
    openUrl: async (url) => browser.openedUrls.push(url),
    shareText: async (text) => browser.sharedTexts.push(text),
    createAppUrl: (path) => `metwell://${path}`,
    async openSystemSettings() {
      browser.settingsOpenCount += 1;
    },

    /** Follows redirects until one reaches `returnUrl`. A page that does not redirect counts as cancelled. */
    async openAuthSession(startUrl, returnUrl) {
      let url = startUrl;
      for (let count = 0; count < MAX_REDIRECT_COUNT; count += 1) {
        if (url.startsWith(returnUrl)) return url;
        const location = (await fetch(url, { redirect: 'manual' })).headers.get('location');
        if (!location) break;
        url = new URL(location, url).href;
      }
      return null;
    },
  };
  return browser;
}
