import { useDispatch, useSelector } from "react-redux";

import { updateSetting } from "../context/store/settingsSlice";
import { listRecords } from "../database/records";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useSettings() {
  const dispatch = useDispatch();
  const settings = useSelector((state) => state.settings);
  return { ...settings, saveSetting: (key, value) => dispatch(updateSetting(key, value)) };
}

/** Returns the number of entries in "My defects", or undefined while it loads. */
export function useSavedDefectCount() {
  const query = useDatabaseQuery(["savedDefectCount"], async (database) => {
    const savedDefects = await listRecords(database, "savedDefects");
    return savedDefects.length;
  });
  return query.data;
}
