export const getButton = ({ page }, name) => page.getByRole("button", { name, exact: true });

export const getField = ({ page }, label) => page.getByLabel(label, { exact: true });

/** Covered screens stay in the page, so only a visible match counts. */
export const getVisibleText = ({ page }, text) =>
  page.getByText(text).filter({ visible: true }).first();

/** Matches an accessible name, in which a no-break space has become a plain one. */
export const buildPrefixPattern = (text) =>
  new RegExp(`^${RegExp.escape(text.replaceAll("\u00a0", " "))}`);

export const pressButton = (phone, name) => getButton(phone, name).click();

/** Presses the first button whose name starts with `prefix`. */
export const pressRow = (phone, prefix) =>
  getButton(phone, buildPrefixPattern(prefix)).first().click();
