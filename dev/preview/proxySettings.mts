/** The preview's own server forwards this path to the catalog API, which sends no CORS headers. */
export const API_PATH = '/api';

/** While this cookie is "true", that server drops API requests, as a lost connection does. */
export const OFFLINE_COOKIE = 'previewOffline';
