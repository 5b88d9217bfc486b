const { name, slug, scheme, platforms, userInterfaceStyle, ios, android } =
  require('../app.json').expo;

// Native settings come from the root project, which is the one that gets built.
module.exports = {
  name,
  slug,
  scheme,
  platforms,
  userInterfaceStyle,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
