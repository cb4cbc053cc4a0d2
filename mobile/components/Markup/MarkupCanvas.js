import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import { applyStroke, isTap } from "../../domain/markupEditing";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import DrawingSurface from "../Drawing/DrawingSurface";
import MarkupOverlay from "./MarkupOverlay";
import SelectionFrame from "./SelectionFrame";

/** Shows the whole `photo` and applies strokes to `drawing` with `settings` ({ tool, color }). */
export default function MarkupCanvas({ photo, drawing, settings, onChange }) {
  const { t } = useTranslation("markup");
  const { fileStore } = useDeviceServices();
  const [containerSize, handleLayout] = useLayoutSize();
  const canvasSize = containerSize && fitContainer(photo.width / photo.height, containerSize);
  const getDrawingAfter = (points) => applyStroke(drawing, settings, points, canvasSize);

  function renderDrawing(activePoints) {
    const isDragging = activePoints !== null && !isTap(activePoints, canvasSize);
    const { shapes, selectedIndex } = isDragging ? getDrawingAfter(activePoints) : drawing;
    return (
      <>
        <MarkupOverlay shapes={shapes} width={photo.width} height={photo.height} />
        {selectedIndex !== null && (
          <SelectionFrame shape={shapes[selectedIndex]} canvasSize={canvasSize} />
        )}
      </>
    );
  }

  return (
    <View testID="markup-canvas" onLayout={handleLayout} style={styles.container}>
      {canvasSize && (
        <View style={[styles.canvas, canvasSize]}>
          <Image
            source={{ uri: fileStore.getUri(photo.localPath) }}
            contentFit="fill"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          <DrawingSurface
            label={t("canvas", { count: drawing.shapes.length })}
            onStrokeEnd={(points) => onChange(getDrawingAfter(points))}
            style={StyleSheet.absoluteFill}
          >
            {renderDrawing}
          </DrawingSurface>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  canvas: { position: "absolute" },
});
