module.exports = {
  name: "Nibble",
  slug: "nibble",
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
};
