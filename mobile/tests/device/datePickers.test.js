import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import AndroidDatePicker from "../../device/AndroidDatePicker";
import IosDatePicker from "../../device/IosDatePicker";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: (props) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const SELECTED_DATE = new Date(2027, 2, 15);

function buildProps() {
  return {
    value: new Date(2027, 0, 9),
    title: "Inspection date",
    confirmLabel: "Done",
    cancelLabel: "Cancel",
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

test("the iOS picker reports the selected date once it is confirmed", async () => {
  const props = buildProps();
  await render(<IosDatePicker {...props} />);

  await fireEvent(screen.getByTestId("calendar"), "valueChange", {}, SELECTED_DATE);
  await fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test("the Android picker reports the dialog's date", async () => {
  const props = buildProps();
  await render(<AndroidDatePicker {...props} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

  expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test("the Android dialog is not reopened when its parent renders again", async () => {
  await render(<AndroidDatePicker {...buildProps()} />);

  await screen.rerender(<AndroidDatePicker {...buildProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
