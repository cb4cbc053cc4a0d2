import { useTranslation } from "react-i18next";

import { useAutosavedField } from "../../hooks/useAutosavedField";
import TextField from "../ui/TextField";

/** A text or number field of the project that saves as it is typed. */
export default function ProjectTextField({ project, name, ...textFieldProps }) {
  const { t } = useTranslation("handover");
  const fieldProps = useAutosavedField("projects", project, name);
  return <TextField label={t(`field.${name}`)} {...fieldProps} {...textFieldProps} />;
}
