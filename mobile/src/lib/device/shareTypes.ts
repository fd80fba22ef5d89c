export type SharedLink = { message: string; url: string };

export type SharedFile = {
  /** An API path or an absolute URL. Only the API receives the session token. */
  url: string;
  fileName: string;
  mimeType: string;
};
