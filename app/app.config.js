/** Extends app.json, so that https links to the host of `EXPO_PUBLIC_SERVER_URL` open the app. */

/** Android cannot exclude a path, and `/app/sso` must stay in the browser that started the sign-in. */
const ANDROID_PATH_PREFIXES = ['/app/set-password', '/app/rooms/'];

module.exports = function addAppLinks({ config }) {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) return config;
  if (!/^https?:\/\/[^/?#\s]+$/.test(serverUrl))
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an origin like https://chat.city.example, with no path or trailing slash. Received "${serverUrl}".`,
    );

  const { protocol, hostname } = new URL(serverUrl);
  if (protocol !== 'https:') return config;
  return {
    ...config,
    ios: {
      ...config.ios,
      associatedDomains: [`applinks:${hostname}`, `applinks:${hostname}?mode=managed`],
    },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: ANDROID_PATH_PREFIXES.map((pathPrefix) => ({
            scheme: 'https',
            host: hostname,
            pathPrefix,
          })),
        },
      ],
    },
  };
};
