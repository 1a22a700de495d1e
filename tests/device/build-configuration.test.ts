function loadConfigFile(path: string, apiBaseUrl: string) {
  jest.replaceProperty(process, 'env', { ...process.env, API_BASE_URL: apiBaseUrl });
  jest.resetModules();
  return jest.requireActual(path);
}

jest.mock('expo/metro-config', () => ({}));
jest.mock('nativewind/metro', () => ({}));

test('bundling without an API address names the variable', () => {
  expect(() => loadConfigFile('@/metro.config', '')).toThrow('Set API_BASE_URL');
});

test.each(['http://api.example.com', 'api.example.com'])('API address %s is refused', (url) => {
  expect(() => loadConfigFile('@/app.config', url)).toThrow('must start with https://');
});

test('host of the API address is the link domain', () => {
  const { ios, android } = loadConfigFile('@/app.config', 'https://api.example.com/').default;

  expect(ios.associatedDomains).toEqual(['applinks:api.example.com']);
  expect(android.intentFilters[0].data[0].host).toBe('api.example.com');
});

test('iOS project adopts the UIScene lifecycle', () => {
  const { plugins } = loadConfigFile('@/app.config', 'https://api.example.com').default;

  const [, buildProperties] = plugins.find(([name]) => name === 'expo-build-properties');
  expect(buildProperties.ios.enableSceneSupport).toBe(true);
});

test.each(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'])(
  '%s is declared and translated',
  (key) => {
    const { ios } = loadConfigFile('@/app.config', 'https://api.example.com').default;

    expect(ios.infoPlist).toHaveProperty(key);
    expect(jest.requireActual('@/assets/locales/fr.json').ios).toHaveProperty(key);
  },
);
