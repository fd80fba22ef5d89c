import { create } from "zustand";

type SessionState = {
  /** False until the stored token and the offline cache have been read. */
  isRestored: boolean;
  token: string | null;
};

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  token: null,
}));
