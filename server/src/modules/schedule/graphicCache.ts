import { hash } from "node:crypto";
import { renderLineupGraphic, type LineupContent } from "./lineupGraphic.ts";

const MAX_CACHED_GRAPHIC_COUNT = 16;

// Keyed by content, so an entry is never stale and processes need no invalidation.
const graphicsByVersion = new Map<string, Promise<Buffer>>();

export function getGraphicVersion({
  venue,
  date,
  slots,
}: LineupContent): string {
  return hash("sha256", JSON.stringify([venue, date, slots]), "base64url");
}

/** Returns the rendered JPEG. Concurrent and repeated requests for equal content share one rendering. */
export function getLineupGraphic(content: LineupContent): Promise<Buffer> {
  const version = getGraphicVersion(content);
  let graphic = graphicsByVersion.get(version);
  if (!graphic) {
    graphic = renderLineupGraphic(content);
    graphic.catch(() => graphicsByVersion.delete(version));
    if (graphicsByVersion.size >= MAX_CACHED_GRAPHIC_COUNT)
      graphicsByVersion.clear();
    graphicsByVersion.set(version, graphic);
  }
  return graphic;
}
