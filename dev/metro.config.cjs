// Extending the app's config lets both projects share Metro's cache of library code.
module.exports = { ...require('../app/metro.config'), projectRoot: __dirname };
