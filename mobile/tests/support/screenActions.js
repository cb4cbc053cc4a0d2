import { act, screen } from "@testing-library/react-native";

export function findButton(name) {
  return screen.findByRole("button", { name });
}

export function findHeading(name) {
  return screen.findByRole("heading", { name });
}

export function findCheckbox(name, state) {
  return screen.findByRole("checkbox", { name, ...state });
}

export function findShutter() {
  return screen.findByRole("button", { name: "Take photo", disabled: false });
}

export function listImageUris(testId) {
  return screen.queryAllByTestId(testId).map((image) => image.props.source[0].uri);
}

export async function pressButton(app, name) {
  await app.user.press(await findButton(name));
}

export async function pressShutter(app) {
  await app.user.press(await findShutter());
}

/** Delivers two presses before the app can render in between. */
export async function pressTwice(element) {
  const event = { nativeEvent: {} };
  await act(async () => {
    element.props.onClick(event);
    element.props.onClick(event);
  });
}

export async function selectOption(app, name) {
  await app.user.press(await screen.findByRole("radio", { name }));
}

export async function toggleCheckbox(app, name) {
  await app.user.press(await findCheckbox(name));
}

export async function fillField(app, label, text) {
  await app.user.paste(await screen.findByLabelText(label), text);
}

export async function openTab(app, label) {
  await app.user.press(await screen.findByLabelText(label));
}
