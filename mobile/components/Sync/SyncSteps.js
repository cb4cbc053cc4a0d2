import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SYNC_STEPS } from "../../sync/runSync";
import Divider from "../ui/Divider";
import SyncStepRow from "./SyncStepRow";

/** One row for each step of a sync that has something to report. */
export default function SyncSteps({ progress, isRunning }) {
  const { t } = useTranslation("sync");

  function getStatus(step, failureCount = 0) {
    const distance = SYNC_STEPS.indexOf(step) - SYNC_STEPS.indexOf(progress.step);
    if (distance > 0) return "waiting";
    if (distance === 0) return isRunning ? "running" : "failed";
    return failureCount > 0 ? "failed" : "done";
  }

  function describeRecords(step, count, refusedCount = 0) {
    const status = getStatus(step, refusedCount);
    return {
      step,
      status,
      title: count > 0 ? t(`steps.${step}.count`, { count }) : t(`steps.${step}.${status}`),
      note: refusedCount > 0 ? t("steps.refused", { count: refusedCount }) : null,
    };
  }

  function describeFiles(step, { totalCount, photoCount, doneCount, failedCount, errorCode }) {
    if (totalCount === 0) return null;
    const noun = photoCount === totalCount ? "photos" : "files";
    const failureNote = () =>
      `${t("steps.failedFiles", { count: failedCount })} ${t(errorCode, { ns: "errors" })}`;
    return {
      step,
      status: getStatus(step, failedCount),
      title:
        doneCount === totalCount
          ? t(`steps.${step}.${noun}Done`, { count: totalCount })
          : t(`steps.${step}.${noun}`, { doneCount, count: totalCount }),
      progress: doneCount < totalCount ? doneCount / totalCount : null,
      note: failedCount > 0 ? failureNote() : null,
    };
  }

  const rows = [
    describeRecords("push", progress.sentCount, progress.refusedCount),
    describeFiles("upload", progress.uploads),
    describeRecords("pull", progress.receivedCount),
    describeFiles("download", progress.downloads),
  ].filter(Boolean);

  return (
    <View>
      {rows.map(({ step, ...rowProps }, index) => (
        <Fragment key={step}>
          {index > 0 && <Divider />}
          <SyncStepRow {...rowProps} />
        </Fragment>
      ))}
    </View>
  );
}
