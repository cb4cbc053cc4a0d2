import { useTranslation } from "react-i18next";

import Banner from "./Banner";

export default function ReadOnlyBanner({ style }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      message={t("readOnly.banner")}
      style={style}
    />
  );
}
