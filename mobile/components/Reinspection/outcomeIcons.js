export const OUTCOME_ICONS = {
  fixed: "checkmark",
  not_fixed: "close",
  not_checked: "help",
  new: "add",
};
