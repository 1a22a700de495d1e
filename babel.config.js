const APP_PRESETS = [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'];
// nativewind applies no styles under Jest. Lazy imports load only the screens that a test renders.
const TEST_PRESETS = [['babel-preset-expo', { lazyImports: (name) => name.startsWith('@/') }]];

module.exports = (api) => ({ presets: api.env('test') ? TEST_PRESETS : APP_PRESETS });
