export const colors = {
  primary: "#2563EB",
  primaryDark: "#1D4ED8",
  primaryTint: "#E3EDFF",
  primarySurface: "#EEF3FD",
  primaryBorder: "#9DB5EA",
  selectedRow: "#F7FAFF",

  text: "#172433",
  textMuted: "#5B6778",
  placeholder: "#6B7686",
  iconInactive: "#8793A4",

  page: "#F4F6F9",
  card: "#FFFFFF",
  divider: "#E8ECF1",
  fieldBorder: "#CFD6DF",
  track: "#E5E9F0",
  backdrop: "rgba(23, 36, 51, 0.5)",
  transparent: "transparent",

  danger: "#B91C1C",
  dangerTint: "#FEE2E2",
  dangerIcon: "#DC2626",
  major: "#9A3412",
  majorTint: "#FFEDD5",
  majorIcon: "#C2410C",
  minor: "#475569",
  minorTint: "#E8ECF1",
  success: "#166534",
  successTint: "#DCFCE7",
  successIcon: "#16A34A",
  successFill: "#15803D",
  warning: "#92400E",
  warningTint: "#FEF3C7",

  white: "#FFFFFF",
  black: "#000000",
  textMutedOnDark: "#CBD5E1",
  overlayOnDark: "rgba(255, 255, 255, 0.16)",
  lineOnPrimary: "#C3D4FB",
  ink: "#1E3A8A",
};

/** `text` is readable on `background`, and white text is readable on `fill`. */
export const tones = {
  primary: { text: colors.primaryDark, background: colors.primaryTint, fill: colors.primary },
  neutral: { text: colors.minor, background: colors.minorTint, fill: colors.minor },
  success: { text: colors.success, background: colors.successTint, fill: colors.successFill },
  warning: { text: colors.warning, background: colors.warningTint, fill: colors.warning },
  danger: { text: colors.danger, background: colors.dangerTint, fill: colors.dangerIcon },
  minor: { text: colors.minor, background: colors.minorTint, fill: colors.minor },
  major: { text: colors.major, background: colors.majorTint, fill: colors.majorIcon },
  critical: { text: colors.danger, background: colors.dangerTint, fill: colors.dangerIcon },
};

export const markupColors = {
  red: "#F52A2A",
  yellow: "#FFD60A",
  blue: "#2F80FF",
  white: "#FFFFFF",
};

export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const typography = {
  largeTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  secondaryMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 2;
/** Text that should stay on one line: a header, a search field, a badge. */
export const MAX_SINGLE_LINE_FONT_SCALE = 1.3;
/** Titles grow less than body text, as they do in the system's own text styles. */
export const MAX_TITLE_FONT_SCALES = { largeTitle: 1.1, title: 1.25, heading: 1.5 };

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 };

export const radii = { chip: 6, field: 8, button: 10, card: 12, sheet: 20, round: 999 };

export const borderWidths = { thin: 1, thick: 2 };

export const sizes = {
  touchTarget: 48,
  button: 52,
  floatingButton: 56,
  header: 56,
  row: 54,
  tabBar: 58,
  filterChip: 36,
  iconTile: 40,
  avatar: 52,
  stateIcon: 72,
  logo: 44,
  checkbox: 26,
  badge: 20,
  progressBar: 6,
  multilineField: 92,
  swipeAction: 84,
  sheetHandleWidth: 40,
  illustration: 184,
  stateButton: 220,
  stateText: 304,
  maxContentWidth: 640,
};

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 };

export const opacities = { pressed: 0.6, disabled: 0.4 };

export const shadows = {
  card: { boxShadow: "0 1px 2px rgba(23, 36, 51, 0.07)" },
  raised: { boxShadow: "0 1px 3px rgba(23, 36, 51, 0.16)" },
  floating: { boxShadow: "0 6px 16px rgba(37, 99, 235, 0.32)" },
  toast: { boxShadow: "0 4px 12px rgba(23, 36, 51, 0.24)" },
};

export const durationsMs = { fade: 150, toast: 3000, errorToast: 6000 };

/** Centers content and limits its width on a tablet. */
export const contentColumn = {
  width: "100%",
  maxWidth: sizes.maxContentWidth,
  alignSelf: "center",
};

/** Bottom padding that lets the last list item scroll clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.xl;
