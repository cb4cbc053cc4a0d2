import { listRecords } from "./records";

/** Two offline devices can each create a profile; the newest one counts. */
export async function getCompanyProfile(database) {
  const [profile = null] = await listRecords(database, "companyProfiles", {}, "updatedAt DESC, id");
  return profile;
}
