export const UNEVEN_PLASTER = { catalogDefectId: "walls.uneven_plaster" };
export const PLASTER_CRACK = { catalogDefectId: "walls.plaster_crack" };
export const UNEVEN_FLOOR = { catalogDefectId: "floor.uneven" };
export const LOOSE_PIPE_BOX = { categoryId: "walls", text: "Loose pipe box", severity: "minor" };

export const STROKES = [
  [
    [0.1, 0.7],
    [0.3, 0.2],
    [0.5, 0.7],
  ],
];
