import { compact, countBy } from "es-toolkit";

import { VERDICT_TONES } from "../domain/verdict";
import { countOutcomes, getVisitProgress } from "../domain/visitSummary";
import { i18n } from "../locales";
import { formatDate } from "../utils/dates";
import { listContentDefects } from "./documentContent";

// The statement at the top of a signable document, as `{ tone, title, message }`. The signer reads
// the same words on screen.

export function describeVerdict(content, language) {
  const t = i18n.getFixedT(language, "pdf");
  const { verdict } = content.outcome;
  const { remedyDeadline } = content.handover;
  const defects = listContentDefects(content);
  const counts = countBy(defects, (defect) => defect.status);
  const sentences = [
    t(verdict === "rejected" ? "verdict.rejected" : "verdict.accepted"),
    counts.open && t("verdict.openDefects", { count: counts.open }),
    counts.disputed && t("verdict.disputedDefects", { count: counts.disputed }),
    defects.length === 0 && t("verdict.noDefects"),
    remedyDeadline && t("verdict.deadline", { date: formatDate(remedyDeadline, language) }),
  ];
  return {
    tone: VERDICT_TONES[verdict],
    title: t(`documents:verdict.${verdict}`),
    message: compact(sentences).join(" "),
  };
}

export function describeVisit(content, language) {
  const t = i18n.getFixedT(language, "pdf");
  const counts = countOutcomes(listContentDefects(content));
  const { totalCount } = getVisitProgress(counts);
  const remainingCount = totalCount - counts.fixed + counts.new;
  return {
    tone: remainingCount > 0 ? "major" : "success",
    title:
      totalCount > 0
        ? t("visit.fixedShare", { fixedCount: counts.fixed, totalCount })
        : t("visit.nothingToCheck"),
    message:
      remainingCount > 0
        ? t("visit.remaining", { count: remainingCount })
        : t("visit.noneRemaining"),
  };
}
