const appConfig = require("../mobile/app.config");

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  web: { favicon: appConfig.icon },
  extra: { ...appConfig.extra, apiPort: process.env.API_PORT ?? "8000" },
};
