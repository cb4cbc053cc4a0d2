export const buildEllipse = (from, to) => [{ kind: "ellipse", color: "red", points: [from, to] }];
export const buildArrow = (from, to) => [{ kind: "arrow", color: "red", points: [from, to] }];

/** Builds a looping line that looks like a signature. */
export function buildSignatureStrokes(loopCount) {
  const pointCount = 120;
  const points = Array.from({ length: pointCount }, (_, index) => {
    const progress = index / pointCount;
    const angle = progress * loopCount * 2 * Math.PI;
    const amplitude = 0.05 + 0.3 * (1 - progress) ** 2;
    return [
      0.1 + 0.78 * progress + amplitude * 0.25 * Math.sin(angle),
      0.55 + amplitude * Math.cos(angle),
    ];
  });
  return [points];
}
