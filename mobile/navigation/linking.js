/** A share link opens above the tabs and skips Sign-in, because a recipient needs no account. */
export function createLinking(links) {
  return {
    prefixes: ["keyday://"],
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribe,
    config: { initialRouteName: "Tabs", screens: { ShareImport: "shares/:shareId" } },
  };
}
