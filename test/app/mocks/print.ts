import { device } from "../support/device.ts";

export async function printAsync({ html }: { html: string }) {
  device.printedHtml.push(html);
}
