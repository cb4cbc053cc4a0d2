/** A share link opens above the tabs and skips Sign-in, because a recipient needs no account. */
export function createLinking(links) {
  let isInitialUrlHandled = false;

  // Navigation is mounted again after a crash, and must not reopen the link that launched the app.
  function getInitialUrl() {
    if (isInitialUrlHandled) return null;
    isInitialUrlHandled = true;
    return links.getInitialUrl();
  }

  return {
    prefixes: ["keyday://"],
    getInitialURL: getInitialUrl,
    subscribe: links.subscribe,
    config: { initialRouteName: "Tabs", screens: { ShareImport: "shares/:shareId" } },
  };
}
