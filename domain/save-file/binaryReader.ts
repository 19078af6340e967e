import { SaveFormatError } from "./errors";

/** Limits for values that are materialised. Skipped values are limited only by the bytes that remain. */
const MAX_STRING_LENGTH = 4096;
export const MAX_LIST_LENGTH = 100_000;

export interface Block {
  startOffset: number;
  bytes: Uint8Array;
}

/** A byte sequence that is loaded one block at a time. */
export interface BlockSource {
  readonly size: number;
  /** Returns the block that contains `offset`. Its bytes are valid until the next call. */
  loadBlock(offset: number): Block;
}

export function createArraySource(bytes: Uint8Array): BlockSource {
  return { size: bytes.length, loadBlock: () => ({ startOffset: 0, bytes }) };
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Reads little-endian Unreal Engine primitives with bounds checks. Seeking and skipping load no block. */
export class BinaryReader {
  readonly size: number;
  offset = 0;
  private readonly source: BlockSource;
  private blockStart = 0;
  private blockEnd = 0;
  private blockBytes: Uint8Array = new Uint8Array(0);
  private blockView = createView(this.blockBytes);

  constructor(source: BlockSource) {
    this.source = source;
    this.size = source.size;
  }

  skip(byteCount: number): void {
    if (byteCount > this.size - this.offset) {
      throw new SaveFormatError(`${byteCount} bytes at offset ${this.offset} exceed the size ${this.size}.`);
    }
    this.offset += byteCount;
  }

  /** The result is valid until the next read. */
  readBytes(byteCount: number): Uint8Array {
    const start = this.offset;
    this.skip(byteCount);
    if (start >= this.blockStart && this.offset <= this.blockEnd) {
      return this.blockBytes.subarray(start - this.blockStart, this.offset - this.blockStart);
    }
    const bytes = new Uint8Array(byteCount);
    for (let offset = start; offset < this.offset; offset = this.blockEnd) {
      this.loadBlock(offset);
      bytes.set(this.blockBytes.subarray(offset - this.blockStart, this.offset - this.blockStart), offset - start);
    }
    return bytes;
  }

  readUint8(): number {
    return createView(this.readBytes(1)).getUint8(0);
  }

  readFloat32(): number {
    return createView(this.readBytes(4)).getFloat32(0, true);
  }

  readInt32(): number {
    const offset = this.offset;
    if (offset < this.blockStart || offset + 4 > this.blockEnd) return createView(this.readBytes(4)).getInt32(0, true);
    // Nearly all reads are of this type, so the common case allocates nothing.
    this.offset = offset + 4;
    return this.blockView.getInt32(offset - this.blockStart, true);
  }

  readUint32(): number {
    return this.readInt32() >>> 0;
  }

  readBoolean(): boolean {
    const value = this.readInt32();
    if (value !== 0 && value !== 1) throw new SaveFormatError(`Boolean before offset ${this.offset} is ${value}.`);
    return value === 1;
  }

  /** Reads a 64-bit size, which must fit in 32 bits. */
  readSize64(): number {
    const size = this.readUint32();
    if (this.readInt32() !== 0) throw new SaveFormatError(`Size before offset ${this.offset} exceeds 32 bits.`);
    return size;
  }

  /** Reads an element count or a byte count. Neither can exceed the number of bytes that remain. */
  readCount(): number {
    const count = this.readInt32();
    if (count < 0 || count > this.size - this.offset) {
      throw new SaveFormatError(`Count ${count} before offset ${this.offset} is out of range.`);
    }
    return count;
  }

  readList<Element>(count: number, readElement: () => Element): Element[] {
    if (count > MAX_LIST_LENGTH) throw new SaveFormatError(`List length ${count} exceeds ${MAX_LIST_LENGTH}.`);
    return Array.from({ length: count }, readElement);
  }

  /** A negative length denotes UTF-16. Both encodings end with a NUL, which is not part of the value. */
  readString(): string {
    const length = this.readInt32();
    if (Math.abs(length) > MAX_STRING_LENGTH) {
      throw new SaveFormatError(`String length ${length} before offset ${this.offset} exceeds ${MAX_STRING_LENGTH}.`);
    }
    if (length === 0) return "";
    const codeUnits =
      length > 0 ? this.readBytes(length) : new Uint16Array(new Uint8Array(this.readBytes(-2 * length)).buffer);
    if (codeUnits[codeUnits.length - 1] !== 0) {
      throw new SaveFormatError(`String before offset ${this.offset} has no terminator.`);
    }
    // Spreading would run the iterator protocol for each character, which is several times slower without a JIT.
    return Reflect.apply(String.fromCharCode, null, codeUnits.subarray(0, -1)) as string;
  }

  skipString(): void {
    const length = this.readInt32();
    this.skip(length < 0 ? -2 * length : length);
  }

  /** Returns the path name of an object reference, which is empty for a null reference. */
  readReference(): string {
    this.skipString();
    return this.readString();
  }

  skipReference(): void {
    this.skipString();
    this.skipString();
  }

  assertOffset(expectedOffset: number, sectionName: string): void {
    if (this.offset !== expectedOffset) {
      throw new SaveFormatError(`${sectionName} ends at offset ${this.offset}, expected ${expectedOffset}.`);
    }
  }

  assertWithin(endOffset: number, sectionName: string): void {
    if (this.offset > endOffset) {
      throw new SaveFormatError(`${sectionName} reaches offset ${this.offset}, past its end at ${endOffset}.`);
    }
  }

  private loadBlock(offset: number): void {
    const { startOffset, bytes } = this.source.loadBlock(offset);
    this.blockStart = startOffset;
    this.blockEnd = startOffset + bytes.length;
    this.blockBytes = bytes;
    this.blockView = createView(bytes);
  }
}
