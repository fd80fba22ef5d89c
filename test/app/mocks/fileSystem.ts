import { device } from "../support/device.ts";

export const Paths = { cache: "file:///cache" };

export class File {
  uri: string;

  constructor(...pathSegments: string[]) {
    this.uri = pathSegments.join("/");
  }

  write(content: Uint8Array | string) {
    device.files.set(this.uri, content);
  }
}
