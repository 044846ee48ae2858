/** The environment variables that Babel inlines into index.js. */
const BUILD_SETTING_NAMES = [
  'STOWBOOK_SERVER_URL',
  'STOWBOOK_SERVER_PORT',
  'STOWBOOK_SENTRY_DSN',
];

function checkReleaseSettings(environment) {
  const serverUrl = environment.STOWBOOK_SERVER_URL ?? '';
  if (!URL.canParse(serverUrl) || !serverUrl.startsWith('https://')) {
    throw new Error(
      `A release build requires an https:// URL in STOWBOOK_SERVER_URL, but it is "${serverUrl}".`,
    );
  }
}

module.exports = { BUILD_SETTING_NAMES, checkReleaseSettings };
