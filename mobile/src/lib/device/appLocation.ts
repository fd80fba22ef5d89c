import { reloadAppAsync } from "expo";

/** Links on a phone have no base path: `hotcue://card`. */
export const LINK_BASE_PATH = "";

export function restartApp(): void {
  void reloadAppAsync();
}
