import { resolveLanguage } from "../mobile/locales";
import { seedDemoData } from "./demo/seedDemoData";

/** Stores the demo projects in the phone's language. */
export function addDemoProjects(deviceServices) {
  const language = resolveLanguage(null, deviceServices.getLanguageCodes());
  return seedDemoData(deviceServices, { language });
}
