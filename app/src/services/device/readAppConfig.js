/** Reads the settings from app.config.js. `isDevelopment` is true in a development build. */
export function readAppConfig({ version, hostUri, extra }, isDevelopment) {
  const { apiUrl, developmentApiPort, sentryDsn } = extra;
  if (!isDevelopment && !apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https:// URL in a release build, got ${apiUrl}`);
  }

  return {
    // In development, the API is on the computer that serves the bundle.
    apiUrl: apiUrl?.replace(/\/$/, '') ?? `http://${hostUri.split(':')[0]}:${developmentApiPort}`,
    appVersion: version,
    sentryDsn,
  };
}
