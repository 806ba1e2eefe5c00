/** What `PhotoCapture` gives and `keep` takes: a path on a phone, a file in a browser. */
export type PhotoSource = string | Blob;

export interface UploadTarget {
  url: string;
  token: string;
}

export interface UploadReply {
  status: number;
  /** The reply's text, unparsed. */
  body: string;
}

/** Holds delivery photos on the device until the server has them. */
export interface PhotoFiles {
  /** Stores the photo under a new id as a 1600 px JPEG, and uses up the source. */
  keep(id: string, source: PhotoSource): Promise<void>;
  /** For an `Image`, or null when no such photo is kept. Do not store it. */
  previewUri(id: string): Promise<string | null>;
  /**
   * Posts the photo with its id as `client_id`. It rejects only when no answer
   * came, which is worth retrying. A photo that is not kept gives status 410.
   */
  upload(id: string, target: UploadTarget): Promise<UploadReply>;
  /** Does nothing when no such photo is kept. */
  remove(id: string): Promise<void>;
}
