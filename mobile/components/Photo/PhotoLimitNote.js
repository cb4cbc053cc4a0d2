import { useTranslation } from "react-i18next";

import { MAX_PHOTOS_PER_DEFECT } from "../../domain/limits";
import Banner from "../ui/Banner";

export default function PhotoLimitNote() {
  const { t } = useTranslation("photos");
  return <Banner tone="neutral" message={t("limitReached", { limit: MAX_PHOTOS_PER_DEFECT })} />;
}
