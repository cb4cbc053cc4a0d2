import { METER_KINDS } from "../../domain/enums";
import EntrySection from "./EntrySection";
import ItemFields from "./ItemFields";
import ItemRow from "./ItemRow";
import MeterFields from "./MeterFields";
import MeterRow from "./MeterRow";

/** The meter readings and the items handed over. */
export default function HandoverEntries({ project, meterReadings, handoverItems }) {
  const isUnread = (kind) => meterReadings.every((meter) => meter.kind !== kind);
  return (
    <>
      <EntrySection
        project={project}
        collectionName="meterReadings"
        keyPrefix="meters"
        entries={meterReadings}
        newEntry={{ kind: METER_KINDS.find(isUnread) ?? "other", serialNumber: "", reading: null }}
        Row={MeterRow}
        Fields={MeterFields}
      />
      <EntrySection
        project={project}
        collectionName="handoverItems"
        keyPrefix="items"
        entries={handoverItems}
        newEntry={{ name: "", quantity: 1 }}
        Row={ItemRow}
        Fields={ItemFields}
      />
    </>
  );
}
