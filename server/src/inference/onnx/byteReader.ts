import { decodeFloat16 } from './float16';

/** Reads little-endian values in sequence. Reading past the end throws before any allocation. */
export class ByteReader {
  private readonly buffer: Buffer;
  offset = 0;

  constructor(bytes: Uint8Array) {
    this.buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  get remainingByteCount(): number {
    return this.buffer.length - this.offset;
  }

  readUint8(): number {
    return this.buffer.readUInt8(this.advanceOffset(1));
  }

  readUint16(): number {
    return this.buffer.readUInt16LE(this.advanceOffset(2));
  }

  readUint32(): number {
    return this.buffer.readUInt32LE(this.advanceOffset(4));
  }

  readUint64(): number {
    return Number(this.buffer.readBigUInt64LE(this.advanceOffset(8)));
  }

  readInt32(): number {
    return this.buffer.readInt32LE(this.advanceOffset(4));
  }

  readFloat32(): number {
    return this.buffer.readFloatLE(this.advanceOffset(4));
  }

  /** Returns a view of the input, not a copy. */
  readBytes(byteCount: number): Uint8Array {
    const start = this.advanceOffset(byteCount);
    return new Uint8Array(this.buffer.buffer, this.buffer.byteOffset + start, byteCount);
  }

  readUtf8(byteCount: number): string {
    return this.buffer.toString('utf8', this.advanceOffset(byteCount), this.offset);
  }

  /** Copies the elements, so `offset` need not be aligned. */
  readFloat32Array(elementCount: number): Float32Array {
    return new Float32Array(this.readBytes(elementCount * 4).slice().buffer);
  }

  readFloat16Array(elementCount: number): Float32Array {
    const bitPatterns = new Uint16Array(this.readBytes(elementCount * 2).slice().buffer);
    return new Float32Array(bitPatterns).map(decodeFloat16);
  }

  /** Skips to the next multiple of `alignment` bytes from the start of the input. */
  alignOffset(alignment: number): void {
    this.advanceOffset((alignment - (this.offset % alignment)) % alignment);
  }

  /** Returns the offset before the advance. */
  private advanceOffset(byteCount: number): number {
    if (!(byteCount >= 0 && byteCount <= this.remainingByteCount)) {
      throw new RangeError(
        `Cannot read ${byteCount} bytes at offset ${this.offset} of ${this.buffer.length}`,
      );
    }
    this.offset += byteCount;
    return this.offset - byteCount;
  }
}
