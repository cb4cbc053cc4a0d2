import { DAMP } from "./damp.js";
import { MASONRY } from "./masonry.js";
import { PAINT } from "./paint.js";
import { PLASTER } from "./plaster.js";
import { PLASTERBOARD } from "./plasterboard.js";
import { TILE } from "./tile.js";
import { WALLPAPER } from "./wallpaper.js";

export const WALLS_GROUPS = [PLASTER, PAINT, WALLPAPER, TILE, PLASTERBOARD, MASONRY, DAMP];
