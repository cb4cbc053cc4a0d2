import account from "./account.json";
import common from "./common.json";
import documents from "./documents.json";
import errors from "./errors.json";
import handover from "./handover.json";
import inspection from "./inspection.json";
import markup from "./markup.json";
import pdf from "./pdf.json";
import photos from "./photos.json";
import plan from "./plan.json";
import projects from "./projects.json";
import reinspection from "./reinspection.json";
import settings from "./settings.json";
import share from "./share.json";
import sync from "./sync.json";

export const en = {
  account,
  common,
  documents,
  errors,
  handover,
  inspection,
  markup,
  pdf,
  photos,
  plan,
  projects,
  reinspection,
  settings,
  share,
  sync,
};
