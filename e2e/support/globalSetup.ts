import { serveBuild } from './server';

export default async function globalSetup() {
  const { baseURL, close } = await serveBuild();
  // Playwright's workers take their default `baseURL` from here.
  process.env.PLAYWRIGHT_TEST_BASE_URL = baseURL;
  return close;
}
