// The CRC-32 of ZIP files. It is most of the time that a backup takes, and Hermes has no JIT, so
// this processes four bytes per step where fflate's and JSZip's loops process one.
import type { TimeSlicer } from "@/lib/async/timeSlicer";

const POLYNOMIAL = 0xedb88320;
const WORD_BYTES = 4;
/** Takes less than a frame. */
const SLICE_BYTES = 128 * 1024;

/** What the low and the high 16 bits of the CRC register contribute after 32 shifts. */
interface Tables {
  low: Int32Array;
  high: Int32Array;
}

let cachedTables: Tables | undefined;

function shiftRegister(register: number, bitCount: number): number {
  let result = register;
  for (let bit = 0; bit < bitCount; bit++) {
    result = (result >>> 1) ^ (result & 1 ? POLYNOMIAL : 0);
  }
  return result;
}

/** Shifting is linear, so an entry is the XOR of the entries of its bits. */
function createTable(firstBit: number): Int32Array {
  const table = new Int32Array(0x10000);
  for (let bitValue = 1; bitValue < table.length; bitValue *= 2) {
    const bitEntry = shiftRegister(bitValue << firstBit, 32);
    table.set(
      table.subarray(0, bitValue).map((entry) => entry ^ bitEntry),
      bitValue,
    );
  }
  return table;
}

function updateRegister(initialRegister: number, bytes: Uint8Array, { low, high }: Tables): number {
  const wordCount = Math.floor(bytes.length / WORD_BYTES);
  // The copy is aligned, as Int32Array requires. iOS and Android are little-endian, as is the CRC.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);
  let register = initialRegister;
  for (let index = 0; index < wordCount; index++) {
    register ^= words[index] as number;
    register = (low[register & 0xffff] as number) ^ (high[register >>> 16] as number);
  }
  for (const byte of bytes.subarray(wordCount * WORD_BYTES)) {
    register = shiftRegister(register ^ byte, 8);
  }
  return register;
}

/** Resolves to the checksum as an unsigned 32-bit integer. */
export async function computeCrc32(bytes: Uint8Array, slicer: TimeSlicer): Promise<number> {
  cachedTables ??= { low: createTable(0), high: createTable(16) };
  let register = ~0;
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    register = updateRegister(register, bytes.subarray(offset, offset + SLICE_BYTES), cachedTables);
    await slicer.yieldIfDue();
  }
  return ~register >>> 0;
}
