import { render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { PdfView } from '@/lib/device/pdf-view';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PDF_URI = 'file:///downloads/day-3.pdf';
const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

/** Returns whether the view loads `url`. */
function requestNavigation(url: string): boolean {
  render(<PdfView uri={PDF_URI} />);
  return screen.root.props.onShouldStartLoadWithRequest({ url });
}

if (Platform.OS === 'android') {
  test('PDF is left to another app', () => {
    expect(PdfView).toBeNull();
  });
} else {
  test('local PDF loads in the view', () => {
    expect(requestNavigation(PDF_URI)).toBe(true);
  });

  test('web link opens outside the view', () => {
    expect(requestNavigation('https://example.com')).toBe(false);
    expect(openUrl).toHaveBeenCalledWith('https://example.com');
  });

  test('link with another scheme is ignored', () => {
    expect(requestNavigation('shortcuts://run')).toBe(false);
    expect(openUrl).not.toHaveBeenCalled();
  });
}
