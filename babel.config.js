module.exports = (api) => ({
  presets: [
    // Lazy imports let a Jest test load only the screens that it renders.
    [
      'babel-preset-expo',
      {
        jsxImportSource: 'nativewind',
        lazyImports: api.env('test') && ((name) => name.startsWith('@/')),
      },
    ],
    'nativewind/babel',
  ],
});
