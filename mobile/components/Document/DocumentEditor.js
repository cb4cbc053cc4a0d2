import { useNavigation } from "@react-navigation/native";

import SignaturesSection from "../Signature/SignaturesSection";
import DefectListSection from "./DefectListSection";
import DocumentTypePicker from "./DocumentTypePicker";
import OpeningPreview from "./OpeningPreview";
import OptionsSection from "./OptionsSection";
import VerdictField from "./VerdictField";
import VisitField from "./VisitField";

/** The body of the Documents page. `onChange` receives the changed `options`. */
export default function DocumentEditor({ sourceQuery, options, onChange }) {
  const navigation = useNavigation();
  const source = sourceQuery.data;
  const { projectId, type, tree } = source;
  const { language } = options;

  return (
    <>
      <DocumentTypePicker type={options.type} visits={tree.visits} onChange={onChange} />
      <OpeningPreview
        sourceQuery={sourceQuery}
        language={language}
        onPress={() => navigation.navigate("DocumentPreview", options)}
      />
      {type === "certificate" && <VerdictField tree={tree} language={language} />}
      {type === "reinspection" && tree.visits.length > 1 && (
        <VisitField
          visits={tree.visits}
          visitId={options.visitId}
          onChange={(visitId) => onChange({ visitId })}
        />
      )}
      {type !== "report" && <SignaturesSection source={source} language={language} />}
      <OptionsSection source={source} options={options} onChange={onChange} />
      {type === "report" && <DefectListSection projectId={projectId} language={language} />}
    </>
  );
}
