import { request } from '@playwright/test';

const BUILD_TIMEOUT_MS = 600_000;

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
export default async function buildPreviewBundle(config) {
  const { baseURL } = config.projects[0].use;
  const context = await request.newContext({ baseURL, timeout: BUILD_TIMEOUT_MS });
  const html = await (await context.get('/')).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await context.get(bundlePath, { failOnStatusCode: true });
  await context.dispose();
}
