/** The part that all external services share. */
export type Gateway = {
  /** Resolves when the service answers and accepts the credentials. Has no side effect. */
  verifyConnection(): Promise<void>;
};
