module.exports = require('@ronde/mobile/app.config.cjs');
