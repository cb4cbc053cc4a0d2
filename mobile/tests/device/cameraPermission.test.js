const mockReadPermission = jest.fn();

jest.mock("expo-camera", () => ({
  Camera: {
    getCameraPermissionsAsync: mockReadPermission,
    requestCameraPermissionsAsync: mockReadPermission,
  },
}));

function startWithDeniedPermission({ canAskAgain }) {
  jest.resetModules();
  mockReadPermission.mockResolvedValue({ status: "denied", granted: false, canAskAgain });
  return require("../../device/camera");
}

test("an expired one-time grant can be requested again", async () => {
  const camera = startWithDeniedPermission({ canAskAgain: true });

  expect(await camera.getPermission()).toBe("undetermined");
});

test("a refusal stands until the next app start", async () => {
  const camera = startWithDeniedPermission({ canAskAgain: true });

  await camera.requestPermission();

  expect(await camera.getPermission()).toBe("denied");
});

test("a permission that only system settings can grant is denied", async () => {
  const camera = startWithDeniedPermission({ canAskAgain: false });

  expect(await camera.getPermission()).toBe("denied");
});
