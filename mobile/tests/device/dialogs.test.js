import { Alert } from "react-native";

import { confirm } from "../../device/dialogs";

function openDialog() {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const answer = confirm({ title: "Delete photo?", confirmLabel: "Delete", cancelLabel: "Cancel" });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

test.each([
  ["Delete", true],
  ["Cancel", false],
])("the %s button answers %s", async (label, expectedAnswer) => {
  const { answer, buttons } = openDialog();

  buttons.find((button) => button.text === label).onPress();

  expect(await answer).toBe(expectedAnswer);
});

test("dismissing the dialog with Android's back button cancels", async () => {
  const { answer, options } = openDialog();

  options.onDismiss();

  expect(await answer).toBe(false);
});
