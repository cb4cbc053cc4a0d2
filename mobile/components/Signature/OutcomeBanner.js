import { describeVerdict, describeVisit } from "../../documents/summaryText";
import Banner from "../ui/Banner";

const TONE_ICONS = { success: "checkmark-circle", major: "alert-circle", danger: "close-circle" };

/** The statement at the top of a signable document, in the document's `language`. */
export default function OutcomeBanner({ source, language }) {
  const describeOutcome = source.type === "certificate" ? describeVerdict : describeVisit;
  const outcome = describeOutcome(source.content, language);
  return <Banner icon={TONE_ICONS[outcome.tone]} {...outcome} />;
}
