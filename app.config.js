const CARD_TOKEN_LENGTH = 22;

/** Adds the settings that depend on the operator's site, so that its card links open the app. */
module.exports = ({ config }) => {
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
};
