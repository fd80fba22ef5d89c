import type { FastifyRequest } from "fastify";
import { RefusalError } from "./refusal.ts";

export type UploadedFile = { name: string; data: Buffer };

const MULTIPART_OVERHEAD_BYTES = 10_000;

/** Reads the first file of a multipart request. A declared length over `maxBytes` is refused before the body is read. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
): Promise<UploadedFile> {
  const sizeError = new RefusalError(413, {
    code: "file_too_large",
    message: `That file is over the ${Math.round(maxBytes / 1e6)} MB limit.`,
  });
  const missingFileError = new RefusalError(400, {
    code: "file_missing",
    message: "The upload has no file. Choose a file and try again.",
  });
  if (
    Number(request.headers["content-length"]) >
    maxBytes + MULTIPART_OVERHEAD_BYTES
  )
    throw sizeError;
  try {
    const part = await request.file({
      limits: { fileSize: maxBytes, files: 1, parts: 5 },
    });
    if (part) return { name: part.filename, data: await part.toBuffer() };
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    )
      throw sizeError;
  }
  throw missingFileError;
}
