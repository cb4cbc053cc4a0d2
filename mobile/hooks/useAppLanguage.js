import { useEffect } from "react";
import { AppState } from "react-native";
import { useSelector } from "react-redux";

import { i18n, resolveLanguage } from "../locales";
import { useDeviceServices } from "./useDeviceServices";

/** Applies the language setting, and the phone's language whenever the app state changes. */
export function useAppLanguage() {
  const { getLanguageCodes } = useDeviceServices();
  const languageSetting = useSelector((state) => state.settings.language);

  useEffect(() => {
    function applyLanguage() {
      const language = resolveLanguage(languageSetting, getLanguageCodes());
      if (language !== i18n.language) i18n.changeLanguage(language);
    }

    applyLanguage();
    const subscription = AppState.addEventListener("change", applyLanguage);
    return () => subscription.remove();
  }, [getLanguageCodes, languageSetting]);
}
