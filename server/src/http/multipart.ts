import { buffer } from 'node:stream/consumers';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '@kairan/contract';

/**
 * Resolves when the request's file part begins. Past `maxBytes`, `toBuffer()` rejects with status
 * 413, and the `file` stream is truncated.
 */
export async function readFilePart(
  request: FastifyRequest,
  maxBytes: number,
): Promise<MultipartFile> {
  const part = await request.file({ limits: { fileSize: maxBytes } }).catch((error: Error) => {
    throw new Refusal('invalid_request', { problem: error.message });
  });
  if (!part) throw new Refusal('invalid_request', { field: 'file', problem: 'file: required' });
  return part;
}

/** An aborted or malformed body is the client's error, which must not be logged as the server's. */
export async function* readFileChunks({ file }: MultipartFile): AsyncGenerator<Buffer> {
  try {
    yield* file;
  } catch (error) {
    throw new Refusal('invalid_request', { field: 'file', problem: (error as Error).message });
  }
}

/** Reads the request's file into memory. Throws `sizeRefusal` if it exceeds `maxBytes`. */
export async function readFileBuffer(
  request: FastifyRequest,
  maxBytes: number,
  sizeRefusal: Refusal,
): Promise<Buffer> {
  const part = await readFilePart(request, maxBytes);
  const bytes = await buffer(readFileChunks(part));
  if (part.file.truncated) throw sizeRefusal;
  return bytes;
}

/** The text fields that precede `part` in the request body. */
export function getTextFields(part: MultipartFile): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(part.fields).flatMap(([name, field]) =>
      field && 'value' in field ? [[name, field.value]] : [],
    ),
  );
}
