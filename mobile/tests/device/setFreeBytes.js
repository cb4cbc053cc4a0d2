import { Paths } from "expo-file-system";

export function setFreeBytes(freeBytes) {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(freeBytes);
}
