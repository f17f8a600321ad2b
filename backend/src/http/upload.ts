import { promisify } from "node:util";
import { Refusal, refuseField } from "@handtrail/domain";
import type { Request, Response } from "express";
import multer from "multer";

export function tooLarge(what: string, limit: number): Refusal {
  return new Refusal(413, "too_large", `${what} can be at most ${limit / 2 ** 20} MB.`);
}

/** Reads a multipart body's `file` into memory, and stops as soon as it passes the limit. */
export function uploadReader(
  fileSize: number,
): (request: Request, response: Response) => Promise<void> {
  const read = promisify(
    multer({ limits: { fileSize, files: 1, fields: 20, fieldSize: 10_000 } }).single("file"),
  );
  return async (request, response) => {
    try {
      await read(request, response);
    } catch (error) {
      if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE")
        throw tooLarge("This file", fileSize);
      refuseField(
        "file",
        'The upload could not be read. Send multipart form data with one "file".',
      );
    }
  };
}
