/** A downloaded file in the app's private storage. */
export interface SavedFile {
  /** Unique, and valid as a directory name. */
  key: string;
  name: string;
  uri: string;
  sizeBytes: number;
  savedAt: number;
}

/** A download that the server refused. The native downloader does not expose the response body. */
export class DownloadStatusError extends Error {
  constructor(readonly status: number) {
    super(`Download failed with HTTP status ${status}`);
  }
}
