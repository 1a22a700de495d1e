import { findLinkPath } from '@/lib/invites/pasted-link';

const INVITE_PATH = '/invite/0123456789abcdef0123456789abcdef';
const LISTING_PATH = '/listing/158181a3-eabb-435d-b560-d0f55a8be724';

test.each([
  [`https://crewlight.example${INVITE_PATH}`, INVITE_PATH],
  [`crewlight.example${INVITE_PATH}/?utm_source=chat`, INVITE_PATH],
  [`crewlight:/${INVITE_PATH}`, INVITE_PATH],
  [`HTTPS://CREWLIGHT.EXAMPLE${INVITE_PATH.toUpperCase()}`, INVITE_PATH],
  [`https://crewlight.example/open?path=${encodeURIComponent(INVITE_PATH)}`, INVITE_PATH],
  [`Map: https://example.org/map\nJoin (https://crewlight.example${INVITE_PATH}).`, INVITE_PATH],
  [`Gaffer wanted: https://crewlight.example${LISTING_PATH}, see you!`, LISTING_PATH],
])('%s leads to %s', (text, expectedPath) => {
  expect(findLinkPath(text)).toBe(expectedPath);
});

test.each(['', 'See you on set', 'https://crewlight.example/invite/0123…', 'crewlight://settings'])(
  '"%s" contains no invite or listing link',
  (text) => {
    expect(findLinkPath(text)).toBeUndefined();
  },
);
