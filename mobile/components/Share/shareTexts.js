import { formatShortDate, formatTime, getRelativeDay } from "../../utils/dates";

/** Returns text such as "Valid until tomorrow, 10:24". `key` is "validUntil" or "opened". */
export function formatShareTime(key, timestamp, { t, i18n }) {
  return t([`share:${key}.${getRelativeDay(timestamp)}`, `share:${key}.other`], {
    time: formatTime(timestamp),
    date: formatShortDate(timestamp, i18n.language),
  });
}

/** Returns text such as "6 rooms, 14 defects and 19 photos". It omits absent photos and documents. */
export function formatContents(counts, t) {
  const items = ["roomCount", "defectCount", "photoCount", "documentCount"]
    .filter((name) => counts[name] > 0 || name === "roomCount" || name === "defectCount")
    .map((name) => t(`common:${name}`, { count: counts[name] }).replace(" ", "\u00A0"));
  return t("share:contents.list", {
    firstItems: items.slice(0, -1).join(", "),
    lastItem: items.at(-1),
  });
}
