import { screen } from "@testing-library/react-native";

import { LOOSE_PIPE_BOX } from "../support/sampleRecords";
import { pressButton, selectOption } from "../support/screenActions";
import { renderDefect } from "./renderKitchen";

test("the number pad has a button that closes it", async () => {
  await renderDefect();

  expect(screen.getByLabelText("Measured")).toHaveProp("inputAccessoryViewButtonLabel", "Done");
});

test("a temperature limit is typed on a keyboard with a minus sign", async () => {
  const app = await renderDefect(LOOSE_PIPE_BOX);
  await pressButton(app, "Add a measurement or reference");

  await selectOption(app, "°C");

  expect(screen.getByLabelText("At least")).toHaveProp("keyboardType", "numbers-and-punctuation");
});
