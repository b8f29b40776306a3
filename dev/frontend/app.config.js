const { expo } = require('../../frontend/app.json');

// Expo Go and the browser apply no config plugins, so only the presentation settings carry over.
module.exports = {
  name: `${expo.name} (dev)`,
  slug: `${expo.slug}-dev`,
  platforms: [...expo.platforms, 'web'],
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  backgroundColor: expo.backgroundColor,
};
