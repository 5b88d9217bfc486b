const englishStrings = require('./src/i18n/locales/en/native.json');

const CARD_TOKEN_LENGTH = 22;

/** Declares the languages of `config.locales` to the system. English is the default for permission texts. */
function addLocalization(config) {
  const supportedLocales = Object.keys(config.locales);
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...englishStrings.ios } },
    plugins: [...config.plugins, ['expo-localization', { supportedLocales, supportsRTL: true }]],
  };
}

/** Adds the settings that depend on the operator's site, so that its card links open the app. */
function addAppLinks(config) {
  if (!process.env.EXPO_PUBLIC_SITE_URL) return config;
  const { host } = new URL(process.env.EXPO_PUBLIC_SITE_URL);

  return {
    ...config,
    ios: {
      ...config.ios,
      appleTeamId: process.env.APPLE_TEAM_ID,
      associatedDomains: [`applinks:${host}`, `appclips:${host}`],
    },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host, pathPattern: `/c/${'.'.repeat(CARD_TOKEN_LENGTH)}` }],
        },
      ],
    },
  };
}

module.exports = ({ config }) => addAppLinks(addLocalization(config));
