import type {App} from './app';

/** From the next launch on, these calls get no answer and never time out. */
export async function neverAnswer({page}: App, url: RegExp) {
  await page.route(url, route =>
    route.request().resourceType() === 'xhr' ? undefined : route.continue(),
  );
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {set() {}}),
  );
}
