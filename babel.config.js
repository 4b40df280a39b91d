module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind', web: { lazyImports: () => true } }],
      'nativewind/babel',
    ],
  };
};
