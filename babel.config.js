module.exports = (api) => {
  api.cache(true);
  const expo = { jsxImportSource: 'nativewind', web: { lazyImports: () => true } };
  return { presets: [['babel-preset-expo', expo], 'nativewind/babel'] };
};
