import { Share } from 'react-native';

export interface Sharing {
  /** A link belongs in `message`, because Android discards the share sheet's `url` field. */
  shareText: (message: string) => Promise<unknown>;
}

export const sharing: Sharing = { shareText: (message) => Share.share({ message }) };
