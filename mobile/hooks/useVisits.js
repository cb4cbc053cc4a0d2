import { useMemo } from "react";

import { readRoomTree } from "../database/projectTree";
import { readVisitProgress } from "../database/visitProgress";
import { setVisitNote, setVisitResult } from "../database/visitResults";
import * as visits from "../database/visits";
import { listVisitEntries } from "../domain/visitSummary";
import { useRunAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDeviceServices } from "./useDeviceServices";

export function useVisits(projectId) {
  return useDatabaseQuery(["visits", projectId], (reader) => visits.listVisits(reader, projectId));
}

// A visit's screen reads counts for the project and records for one room, so the work done after
// a tap hardly grows with the project.

export function useVisitProgress(visitId) {
  return useDatabaseQuery(["visitProgress", visitId], (reader) =>
    readVisitProgress(reader, visitId),
  );
}

/** Queries the entries of the numbered `visit` in one room. Unchanged ones keep their identity. */
export function useVisitEntries(visit, roomId) {
  return useDatabaseQuery(["visitRoom", roomId], (reader) => readRoomTree(reader, roomId), {
    select: (roomTree) => roomTree && listVisitEntries(visit, roomTree.room.defects),
  });
}

/** Returns stable actions. Each one shows its own failure and then resolves to undefined. */
export function useVisitActions() {
  const database = useDatabase();
  const runAction = useRunAction();
  const { haptics } = useDeviceServices();

  return useMemo(() => {
    function bindAction(write) {
      return (...args) => runAction(() => write(database, ...args));
    }

    return {
      startVisit: bindAction(visits.startVisit),
      setVisitDate: bindAction(visits.setVisitDate),
      finishVisit: bindAction(visits.finishVisit),
      reopenVisit: bindAction(visits.reopenVisit),
      deleteVisit: bindAction(visits.deleteVisit),
      setNote: bindAction(setVisitNote),
      setResult(key, result) {
        haptics.playSelection();
        return runAction(() => setVisitResult(database, key, result));
      },
    };
  }, [database, haptics, runAction]);
}
