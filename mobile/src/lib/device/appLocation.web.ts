/** Equals `experiments.baseUrl` in app.json. */
export const LINK_BASE_PATH = "/app";

export function restartApp(): void {
  window.location.assign(`${LINK_BASE_PATH}/`);
}
