import { assertOnline, createApiClient } from "../api/client";
import { fetchSnapshot, isShareGone } from "../api/shares";
import { listMissingFiles } from "../database/missingFiles";
import {
  findReceivedProject,
  markSourceShareGone,
  storeReceivedProject,
} from "../database/receivedProjects";
import { AppError } from "../domain/errors";
import { downloadRecordFile } from "./downloads";
import { copySnapshot } from "./shareSnapshot";
import { transferFiles } from "./transferQueue";

/** Tries every missing file, and then throws if one of them failed. */
async function downloadMissingFiles(context, projectId) {
  const errors = [];
  const downloadSharedFile = (file) =>
    downloadRecordFile(context, file).catch((error) => {
      errors.push(error);
      throw error;
    });
  const files = await listMissingFiles(context.database, projectId);
  if (files.length === 0) return;

  await assertOnline(context.deviceServices.network);
  // Screens read the progress from the database, where it also survives a restart.
  await transferFiles(files, downloadSharedFile, () => {});
  if (errors.length > 0) throw errors.find(isShareGone) ?? errors[0];
}

/** Returns the project, which is stored first if it is new. An earlier copy needs no server. */
async function receiveRecords({ database, client }, shareId) {
  try {
    const snapshot = await fetchSnapshot(client, shareId);
    return await storeReceivedProject(database, shareId, copySnapshot(snapshot, database.createId));
  } catch (error) {
    const storedProject = await findReceivedProject(database, shareId);
    if (storedProject === null || isShareGone(error)) throw error;
    return storedProject;
  }
}

/**
 * Imports the share `shareId` as a read-only project and resolves to its id once every file is on
 * this phone. After a failure, another call continues with the files that are still missing.
 */
export async function importShare(database, deviceServices, shareId) {
  const context = { database, deviceServices, client: createApiClient(deviceServices) };
  try {
    const project = await receiveRecords(context, shareId);
    await downloadMissingFiles(context, project.id);
    return project.id;
  } catch (error) {
    if (!isShareGone(error)) throw error;
    const storedProject = await findReceivedProject(database, shareId);
    if (storedProject) await markSourceShareGone(database, storedProject.id);
    throw new AppError("share:errors.gone", "share request got status=410", { cause: error });
  }
}
