// The app's own config, with its assets found from this folder.
const { expo } = require('../app.json');

module.exports = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../assets/'));
