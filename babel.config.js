module.exports = {
  // Without the transform, a dependency's `import.meta` leaves the web build blank.
  presets: [["babel-preset-expo", { unstable_transformImportMeta: true }]],
};
