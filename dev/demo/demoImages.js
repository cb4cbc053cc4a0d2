/** Drawings made for this project, standing in for photos. */
export const DEMO_IMAGES = {
  ceilingStain: require("./images/ceilingStain.jpg"),
  chippedTile: require("./images/chippedTile.jpg"),
  crackedGlass: require("./images/crackedGlass.jpg"),
  dentedRadiator: require("./images/dentedRadiator.jpg"),
  floorPlan: require("./images/floorPlan.jpg"),
  leakingTrap: require("./images/leakingTrap.jpg"),
  looseSocket: require("./images/looseSocket.jpg"),
  paintRuns: require("./images/paintRuns.jpg"),
  plasterCrack: require("./images/plasterCrack.jpg"),
  repairedSocket: require("./images/repairedSocket.jpg"),
  repairedWall: require("./images/repairedWall.jpg"),
  scratchedDoor: require("./images/scratchedDoor.jpg"),
  screedCrack: require("./images/screedCrack.jpg"),
  straightedge: require("./images/straightedge.jpg"),
  wallCrack: require("./images/wallCrack.jpg"),
};
