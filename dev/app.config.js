const { name, slug, scheme, version, web } = require('../app.config');

module.exports = { name, slug, scheme, version, platforms: ['web'], web: { ...web, favicon: undefined } };
