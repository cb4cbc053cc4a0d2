import { useState } from "react";
import { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useTransformationState } from "react-native-zoom-toolkit";

const SCALE_STEP = 0.5;
/** The largest difference, in points, between `viewport` and the real translation. */
export const TRANSLATION_STEP = 200;

/**
 * Follows a ResumableZoom through `handleUpdate`. `inverseScaleStyle` keeps a child's size on
 * screen constant. `viewport` is the transform in coarse steps, so a gesture causes few renders.
 */
export function usePlanViewport() {
  const { onUpdate, state } = useTransformationState("common");
  const { scale, translateX, translateY } = state;
  const [viewport, setViewport] = useState({ scale: 1, translateX: 0, translateY: 0 });

  const inverseScaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / scale.get() }] }));

  useAnimatedReaction(
    () => ({
      scale: Math.max(1, Math.floor(scale.get() / SCALE_STEP) * SCALE_STEP),
      translateX: Math.trunc(translateX.get() / TRANSLATION_STEP) * TRANSLATION_STEP,
      translateY: Math.trunc(translateY.get() / TRANSLATION_STEP) * TRANSLATION_STEP,
    }),
    (current, previous) => {
      const hasChanged =
        previous !== null && Object.keys(current).some((key) => current[key] !== previous[key]);
      if (hasChanged) scheduleOnRN(setViewport, current);
    },
  );

  return { viewport, inverseScaleStyle, handleUpdate: onUpdate };
}
