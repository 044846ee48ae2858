/** The path under which the preview's origin proxies the server. */
export const API_PREFIX = '/api';
