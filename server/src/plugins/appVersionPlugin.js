import fastifyPlugin from 'fastify-plugin';
import semver from 'semver';
import { ApiError } from '../http/errors.js';

/** Answers 426 when the x-app-version header states a version below the configured minimum. */
export const appVersionPlugin = fastifyPlugin(async (server, { config }) => {
  const { minimumAppVersion } = config;

  server.addHook('onRequest', async (request) => {
    const versionHeader = request.headers['x-app-version'];
    if (!versionHeader || request.routeOptions.config.acceptsAnyAppVersion) return;

    const appVersion = semver.valid(versionHeader);
    if (appVersion && semver.lt(appVersion, minimumAppVersion)) {
      const message = `x-app-version ${appVersion} is below the minimum ${minimumAppVersion}`;
      throw new ApiError(426, 'update_required', message, { minimum_version: minimumAppVersion });
    }
  });
});
