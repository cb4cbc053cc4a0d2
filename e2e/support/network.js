/**
 * Airplane mode for one phone. Playwright's own `setOffline` would also cut off the app's bundle
 * and assets, which a real phone has on disk.
 */
export function createNetworkSwitch(page, { apiUrl, isOnline }) {
  const apiPattern = `${apiUrl}/**`;
  const abortRequest = (route) => route.abort("internetdisconnected");

  async function setOnline(nextIsOnline) {
    isOnline = nextIsOnline;
    await page.unroute(apiPattern, abortRequest);
    if (!isOnline) await page.route(apiPattern, abortRequest);
    await page.evaluate((value) => {
      Object.defineProperty(navigator, "onLine", { value, configurable: true });
      window.dispatchEvent(new Event(value ? "online" : "offline"));
    }, isOnline);
  }

  return { setOnline, install: () => setOnline(isOnline) };
}
