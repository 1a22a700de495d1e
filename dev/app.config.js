const { createExpoConfig } = require('../expo.config');

module.exports = {
  ...createExpoConfig('../assets'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
