import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import Section from "../ui/Section";
import EntrySheet from "./EntrySheet";

/**
 * A project's `entries` from `collectionName`, each shown by `Row` and edited by `Fields` in a
 * sheet. `newEntry` holds the initial value of each field, and `keyPrefix` selects the texts.
 */
export default function EntrySection({
  project,
  collectionName,
  keyPrefix,
  entries,
  newEntry,
  Row,
  Fields,
}) {
  const { t } = useTranslation("handover");
  const [editedEntry, setEditedEntry] = useState(null);
  const { readOnly } = project;
  if (readOnly && entries.length === 0) return null;

  return (
    <Section title={t(`${keyPrefix}.title`)}>
      {entries.length > 0 && (
        <ListCard>
          {entries.map((entry) => (
            <Row
              key={entry.id}
              entry={entry}
              onPress={readOnly ? undefined : () => setEditedEntry(entry)}
            />
          ))}
        </ListCard>
      )}
      {!readOnly && (
        <Button
          variant="dashed"
          icon="add"
          label={t(`${keyPrefix}.add`)}
          onPress={() => setEditedEntry(newEntry)}
        />
      )}
      {editedEntry && (
        <EntrySheet
          projectId={project.id}
          collectionName={collectionName}
          keyPrefix={keyPrefix}
          fieldNames={Object.keys(newEntry)}
          Fields={Fields}
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Section>
  );
}
