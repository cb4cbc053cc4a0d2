/** The `launchPhone` options under which screens are captured, by screenshot suffix. */
export const LAYOUTS = {
  phone: { language: "en" },
  "small-ru": { language: "ru", screen: "small" },
  tablet: { language: "en", screen: "tablet" },
  "large-text": { language: "en", fontScale: 1.5 },
};
