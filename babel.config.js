const APP_PRESETS = [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'];
// nativewind applies no styles under Jest. Lazy imports load only the modules that a test uses.
const TEST_PRESETS = [['babel-preset-expo', { lazyImports: () => true }]];

module.exports = (api) => ({ presets: api.env('test') ? TEST_PRESETS : APP_PRESETS });
