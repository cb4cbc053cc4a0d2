import { useDispatch, useSelector } from "react-redux";

import { updateSetting } from "../context/store/settingsSlice";

export function useSettings() {
  const dispatch = useDispatch();
  const settings = useSelector((state) => state.settings);
  return { ...settings, saveSetting: (key, value) => dispatch(updateSetting(key, value)) };
}
