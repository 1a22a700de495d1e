import { waitFor } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';

import { composeMail, dialPhone, openMap } from '@/lib/device/external-links';
import { sharing } from '@/lib/device/sharing';
import { useToastStore } from '@/lib/feedback/toast-store';

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

test('phone number is dialled without its punctuation', () => {
  dialPhone('+33 6 12.34-56 78');

  expect(openUrl).toHaveBeenCalledWith('tel:+33612345678');
});

test('mail address cannot add a header', () => {
  composeMail('tom?bcc=x@example.com');

  expect(openUrl).toHaveBeenCalledWith('mailto:tom%3Fbcc%3Dx@example.com');
});

test("location opens in the platform's maps app", () => {
  openMap('Quai #3, Brest');

  const prefix = Platform.select({ android: 'geo:0,0', ios: 'maps://' });
  expect(openUrl).toHaveBeenCalledWith(`${prefix}?q=Quai%20%233%2C%20Brest`);
});

test('link that no app handles shows a toast', async () => {
  openUrl.mockRejectedValueOnce(new Error('No Activity found'));

  dialPhone('112');

  await waitFor(() =>
    expect(useToastStore.getState().toast?.message).toBe('No app on this phone can open that.'),
  );
});

test('shared link is in the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Join https://example.com/invite/1');

  expect(share).toHaveBeenCalledWith({ message: 'Join https://example.com/invite/1' });
});
