import { buildNavigationAction, extractAppPath } from '@/lib/navigation/linking';

test.each([
  'crewlight://invite/abc',
  'https://api.example.com/invite/abc',
  'exp://192.168.1.20:8081/--/invite/abc',
])('%s has the path of the invite', (url) => {
  expect(extractAppPath(url)).toBe('/invite/abc');
});

test.each(['/unknown', '/invite/%E0%A4%A'])('path %s names no screen', (path) => {
  expect(buildNavigationAction(path)).toBeUndefined();
});
