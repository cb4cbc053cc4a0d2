export function getDefaultVerdict(defects) {
  return defects.some((defect) => defect.status === "open") ? "accepted_with_defects" : "accepted";
}

export function getVerdict(project, defects) {
  return project.rejected ? "rejected" : getDefaultVerdict(defects);
}
