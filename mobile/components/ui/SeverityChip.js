import { useTranslation } from "react-i18next";

import Chip from "./Chip";

/** Shows "Major", or "5 major" when `count` is given. */
export default function SeverityChip({ severity, count, style }) {
  const { t } = useTranslation();
  const label =
    count === undefined ? t(`severity.${severity}`) : t(`severityCount.${severity}`, { count });
  return <Chip tone={severity} label={label} style={style} />;
}
