/** Closing the share sheet without sharing is not an error. */
export interface Sharing {
  shareLink(url: string, message: string): Promise<void>;
  sharePicture(pngBase64: string, fileName: string): Promise<void>;
  shareJson(json: string, fileName: string): Promise<void>;
  copy(text: string): void;
}
