import { Z_FINISH, Z_STREAM_END, zlibInflate, zlibInflateInit2, ZStream } from "pako";
import type { Task } from "@/domain/scheduling/timeSlices";
import type { BinaryReader, Block, BlockSource } from "./binaryReader";
import { SaveFormatError } from "./errors";

export const CHUNK_SIZE = 131_072;
const CHUNK_SIGNATURE = [0x9e2a83c1, 0x22222222] as const;
const ZLIB_ALGORITHM = 3;

const MAX_CHUNK_COUNT = 2 ** 32 / CHUNK_SIZE;
const ZLIB_HEADER_SIZE = 2;
const WINDOW_BITS = 15;
/** Reading ahead to a level's version and searching for a record both return to recent chunks. */
const CACHED_CHUNK_COUNT = 8;

export interface Chunk {
  zlibStream: Uint8Array;
  inflatedSize: number;
}

function readChunk(reader: BinaryReader): Chunk {
  const chunkOffset = reader.offset;
  const hasSignature = CHUNK_SIGNATURE.every((word) => reader.readUint32() === word);
  reader.skip(8); // The maximum inflated size.
  const algorithm = reader.readUint8();
  const compressedSize = reader.readSize64();
  const inflatedSize = reader.readSize64();
  const hasEqualCopies = reader.readSize64() === compressedSize && reader.readSize64() === inflatedSize;
  if (!hasSignature || algorithm !== ZLIB_ALGORITHM || !hasEqualCopies) {
    throw new SaveFormatError(`Chunk header at file offset ${chunkOffset} is invalid.`);
  }
  const zlibStream = reader.readBytes(compressedSize);
  const isLast = reader.offset === reader.size;
  if (isLast ? inflatedSize > CHUNK_SIZE : inflatedSize !== CHUNK_SIZE) {
    throw new SaveFormatError(`Chunk at file offset ${chunkOffset} has the inflated size ${inflatedSize}.`);
  }
  return { zlibStream, inflatedSize };
}

/** Lists the chunks up to the end of the file without inflating any. */
export function* indexChunks(fileReader: BinaryReader): Task<Chunk[]> {
  const chunks: Chunk[] = [];
  while (fileReader.offset < fileReader.size) {
    if (chunks.length === MAX_CHUNK_COUNT) throw new SaveFormatError(`Chunk count exceeds ${MAX_CHUNK_COUNT}.`);
    chunks.push(readChunk(fileReader));
    yield;
  }
  return chunks;
}

/** Uses pako's zlib interface, which writes into `output` and stops there, whatever the stream would expand to. */
function inflateStream(input: Uint8Array, windowBits: number, output: Uint8Array<ArrayBuffer>): void {
  const stream = new ZStream();
  zlibInflateInit2(stream, windowBits);
  stream.input = input;
  stream.avail_in = input.length;
  stream.output = output;
  stream.avail_out = output.length;
  const status = zlibInflate(stream, Z_FINISH);
  if (status !== Z_STREAM_END || stream.avail_out !== 0) {
    throw new SaveFormatError(
      `Chunk inflated to ${stream.total_out} of ${output.length} bytes with zlib status ${status} "${stream.msg}".`,
    );
  }
}

/** Inflates `chunk` into `buffer` and checks its Adler-32. */
export function verifyChunk(chunk: Chunk, buffer: ArrayBuffer): void {
  inflateStream(chunk.zlibStream, WINDOW_BITS, new Uint8Array(buffer, 0, chunk.inflatedSize));
}

/**
 * Exposes the inflated body while holding only a few chunks. It omits Adler-32, which costs as much as inflating, so
 * the caller must have verified the file.
 */
export function createBodySource(chunks: readonly Chunk[]): BlockSource {
  const cachedBlocks: { startOffset: number; bytes: Uint8Array<ArrayBuffer> }[] = [];

  function loadBlock(offset: number): Block {
    const chunkIndex = Math.floor(offset / CHUNK_SIZE);
    const startOffset = chunkIndex * CHUNK_SIZE;
    const cachedBlock = cachedBlocks.find((block) => block.startOffset === startOffset);
    if (cachedBlock) return cachedBlock;

    const chunk = chunks[chunkIndex];
    if (!chunk) throw new RangeError(`Body offset ${offset} is outside the ${chunks.length} chunks.`);
    const evictedBlock = cachedBlocks.length === CACHED_CHUNK_COUNT ? cachedBlocks.shift() : undefined;
    const bytes = new Uint8Array(evictedBlock?.bytes.buffer ?? new ArrayBuffer(CHUNK_SIZE), 0, chunk.inflatedSize);
    // Negative window bits select raw deflate data.
    inflateStream(chunk.zlibStream.subarray(ZLIB_HEADER_SIZE), -WINDOW_BITS, bytes);
    cachedBlocks.push({ startOffset, bytes });
    return { startOffset, bytes };
  }

  return { size: chunks.reduce((size, chunk) => size + chunk.inflatedSize, 0), loadBlock };
}
