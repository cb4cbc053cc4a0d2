import { createDeviceServices } from "../../device/createDeviceServices";
import { createFakeDevice } from "../support/createFakeDevice";
import { createFakeViews } from "../support/fakes/createFakeViews";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-constants", () => ({ expoConfig: { extra: { isCrashlyticsEnabled: false } } }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("react-native-webview", () => ({}));

function listMemberNames(services) {
  return Object.entries(services)
    .flatMap(([name, service]) =>
      typeof service === "object" ? Object.keys(service).map((key) => `${name}.${key}`) : name,
    )
    .sort();
}

test("the fakes that the tests use have the members of the real device services", () => {
  const device = createFakeDevice();
  const fakeServices = { ...device.services, ...createFakeViews(device) };

  const realServices = createDeviceServices({ apiUrl: "https://keyday.example" });

  expect(listMemberNames(fakeServices)).toEqual(listMemberNames(realServices));
});
