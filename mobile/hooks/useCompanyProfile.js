import { getCompanyProfile } from "../database/companyProfiles";
import { insertRecord, updateRecord } from "../database/records";
import { encodeLogo } from "../documents/companyLogo";
import { companyProfileSchema } from "../domain/schemas";
import { useAsyncAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDeviceServices } from "./useDeviceServices";
import { useRecordForm } from "./useRecordForm";

/** Returns a query for `{ profile }`, where `profile` is null until one is saved. */
export function useCompanyProfile() {
  return useDatabaseQuery(["companyProfile"], async (database) => ({
    profile: await getCompanyProfile(database),
  }));
}

export function useCompanyProfileForm({ profile, onSaved }) {
  const database = useDatabase();
  return useRecordForm({
    schema: companyProfileSchema,
    record: profile,
    defaultValues: companyProfileSchema.parse(profile ?? {}),
    async onSave({ values, changes, seenValues }) {
      if (profile) await updateRecord(database, "companyProfiles", profile.id, changes, seenValues);
      else await insertRecord(database, "companyProfiles", values);
      onSaved();
    },
  });
}

/** Returns `[pickLogo, isPicking]`. `onPicked` receives the image as base64. */
export function useLogoPicker(onPicked) {
  const { fileStore, gallery, images } = useDeviceServices();
  return useAsyncAction(async () => {
    const [uri] = await gallery.pickImages({ limit: 1 });
    if (!uri) return;
    try {
      onPicked(await encodeLogo(images, uri));
    } finally {
      await fileStore.deleteTemporaryFile(uri);
    }
  });
}
