import { saveToken } from "../../api/tokenStore";
import { scopeToOwner } from "../../database/connection";
import { activateAccount } from "../../database/ownership";
import { saveSetting } from "../../database/settings";

/** Signs the phone in before the app starts. Returns the phone as that account sees it. */
export async function seedSession({ database, device }, { user, token }) {
  await saveToken(device.services.secureStore, user.id, token);
  await database.write(async (transaction) => {
    await activateAccount(transaction, user.id);
    await saveSetting(transaction, "session", { user, isOnboarded: true });
  });
  return { device, database: scopeToOwner(database, user.id) };
}
