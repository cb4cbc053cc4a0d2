import { Paths } from "expo-file-system";

import { AppError } from "../domain/errors";

// Files are refused below this, which leaves SQLite room to keep saving text.
const MIN_FREE_BYTES = 20 * 1024 * 1024;

/**
 * Runs a native call that writes a file, and throws "storageFull" if the disk is full afterwards.
 * The call's own outcome cannot tell: iOS localizes its error messages, and Android's image
 * encoders report success for a file that they could write only in part.
 */
export async function writeWithStorageCheck(write) {
  let result;
  try {
    result = await write();
  } catch (error) {
    assertFreeStorage(error);
    throw error;
  }
  assertFreeStorage();
  return result;
}

export function assertFreeStorage(cause) {
  const freeBytes = Paths.availableDiskSpace;
  if (freeBytes < MIN_FREE_BYTES) {
    const message = `freeBytes=${freeBytes} is below MIN_FREE_BYTES=${MIN_FREE_BYTES}`;
    throw new AppError("storageFull", message, { cause });
  }
}
