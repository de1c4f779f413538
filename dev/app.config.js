const { name, slug, scheme, version, web } = require('../app.config');

// Asset paths are relative to this project root.
module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: ['web'],
  web: { ...web, favicon: `../${web.favicon}` },
};
