module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // Without the transform, zustand's `import.meta` leaves the web page blank.
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
  };
};
