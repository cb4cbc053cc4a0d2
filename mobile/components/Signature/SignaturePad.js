import { compact } from "es-toolkit";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_SIGNATURE_STROKES } from "../../domain/limits";
import { SIGNATURE_BOX } from "../../domain/signatureGeometry";
import { borderWidths, colors, radii, spacing } from "../../styles/tokens";
import DrawingSurface from "../Drawing/DrawingSurface";
import AppText from "../ui/AppText";
import Field from "../ui/Field";
import Section from "../ui/Section";
import SignatureInk from "./SignatureInk";

const STROKE_WIDTH = 4.5;

export default function SignaturePad({ control }) {
  const { t } = useTranslation("documents");
  const {
    field: { value: strokes, onChange },
    fieldState: { error },
  } = useController({ control, name: "strokes" });
  const isFull = strokes.length >= MAX_SIGNATURE_STROKES;

  function handleStrokeEnd(points) {
    if (!isFull) onChange([...strokes, points]);
  }

  return (
    <Section
      title={t("signing.drawTitle")}
      actionLabel={t("signing.clear")}
      onAction={strokes.length > 0 ? () => onChange([]) : undefined}
    >
      <Field
        hideLabel
        error={error && t(error.message)}
        hint={t(isFull ? "signing.tooManyStrokes" : "signing.note")}
      >
        <DrawingSurface
          label={t("signing.pad")}
          onStrokeEnd={handleStrokeEnd}
          style={[styles.pad, error && styles.invalidPad]}
        >
          {(activePoints) => (
            <View style={styles.content}>
              <View style={styles.baseline}>
                <AppText variant="caption" muted align="center">
                  {t("signing.padHint")}
                </AppText>
              </View>
              <SignatureInk
                strokes={compact([...strokes, activePoints])}
                strokeWidth={STROKE_WIDTH}
                viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}
                style={StyleSheet.absoluteFill}
              />
            </View>
          )}
        </DrawingSurface>
      </Field>
    </Section>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    overflow: "hidden",
    borderWidth: borderWidths.thin,
    borderColor: colors.fieldBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  invalidPad: { borderColor: colors.dangerIcon },
  content: { flex: 1, justifyContent: "flex-end", pointerEvents: "none" },
  baseline: {
    marginHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.fieldBorder,
  },
});
