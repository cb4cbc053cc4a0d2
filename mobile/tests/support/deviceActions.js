import { fireEvent, screen, within } from "@testing-library/react-native";

export async function answerDialog(buttonLabel) {
  const dialog = await screen.findByRole("alertdialog");
  await fireEvent.press(within(dialog).getByRole("button", { name: buttonLabel }));
}

export async function pickDate(date) {
  await fireEvent(await screen.findByTestId("date-picker"), "confirm", date);
}

export async function scanQrCode(text) {
  await fireEvent(await screen.findByTestId("qr-scanner-view"), "scan", text);
}

/** Reports a finished swipe, as the native pager of the topmost screen does. */
export async function swipeToPage(pageIndex) {
  const pager = screen.container.queryAll((element) => element.type === "RNCViewPager").at(-1);
  await fireEvent(pager, "pageSelected", { nativeEvent: { position: pageIndex } });
}

/** Runs a row's swipe action the way a screen reader does. */
export async function performAccessibilityAction(element, actionName) {
  await fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
}
