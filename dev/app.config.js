const { expo } = require('../app.json');

module.exports = {
  ...expo,
  platforms: ['web'],
  icon: '../assets/icon.png',
  web: { ...expo.web, favicon: '../assets/favicon.png' },
};
