import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { openExternalUrl } from '@/lib/device/external-links';

/** Renders a local PDF. Null where the platform cannot, so that another app opens the file. */
export type PdfViewComponent = ComponentType<{ uri: string }> | null;

function WebKitPdfView({ uri }: { uri: string }) {
  return (
    <WebView
      source={{ uri }}
      originWhitelist={['*']}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
      onShouldStartLoadWithRequest={({ url }) => {
        // A link in the PDF opens in its own app, never in this view.
        if (/^(https?|mailto|tel):/.test(url)) openExternalUrl(url);
        return url.startsWith('file:');
      }}
    />
  );
}

// Android's WebView has no PDF renderer.
export const PdfView: PdfViewComponent = Platform.OS === 'ios' ? WebKitPdfView : null;
