/**
 * Throws unless `apiBaseUrl` is an address to which the app can append its routes.
 *
 * @param {string | undefined} apiBaseUrl
 * @param {{ isRelease: boolean }} options
 */
const validateApiBaseUrl = (apiBaseUrl, { isRelease }) => {
  if (!apiBaseUrl) {
    throw new Error(
      'API_BASE_URL is not set. Set it in .env (see .env.example) and restart Metro.',
    );
  }
  const prefixes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (!prefixes.some(prefix => apiBaseUrl.startsWith(prefix))) {
    throw new Error(
      `API_BASE_URL must start with ${prefixes.join(' or ')} in a ${isRelease ? 'release' : 'debug'} build, but is "${apiBaseUrl}".`,
    );
  }
  if (!URL.canParse(apiBaseUrl) || /[\s?#@]/.test(apiBaseUrl)) {
    throw new Error(
      'API_BASE_URL must be a valid URL without whitespace, credentials, query or fragment.',
    );
  }
};

module.exports = { validateApiBaseUrl };
