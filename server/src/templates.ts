import { Eta } from "eta";
import { TEMPLATES_DIRECTORY } from "./paths.ts";

const eta = new Eta({ views: TEMPLATES_DIRECTORY, cache: true });

/** Renders a file of templates/. `<%= %>` escapes HTML. */
export function renderTemplate(templateName: string, data: object): string {
  return eta.render(templateName, data);
}
