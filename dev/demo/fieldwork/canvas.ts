import { crc32, deflateSync } from 'node:zlib';

export const WIDTH = 480;
export const HEIGHT = 360;

/** Returns the signed distance in pixels from a point to the shape's edge; negative inside. */
type Shape = (x: number, y: number) => number;
/** A shape and its color as `0xRRGGBB`. */
export type Layer = [Shape, number];

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const CHANNEL_COUNT = 3;
// Each PNG row starts with one byte for its filter type, which stays 0.
const ROW_LENGTH = 1 + WIDTH * CHANNEL_COUNT;

export function createBox(left: number, top: number, width: number, height: number): Shape {
  return (x, y) => Math.max(left - x, x - left - width, top - y, y - top - height);
}

export function createDisc(centerX: number, centerY: number, radius: number): Shape {
  return (x, y) => Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2) - radius;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

function paintLayer(rows: Buffer, [getDistance, color]: Layer): void {
  const channels = [color >> 16, (color >> 8) & 0xff, color & 0xff];
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const coverage = Math.min(1, 0.5 - getDistance(x + 0.5, y + 0.5));
      for (let channel = 0; coverage > 0 && channel < CHANNEL_COUNT; channel++) {
        const offset = y * ROW_LENGTH + 1 + x * CHANNEL_COUNT + channel;
        rows[offset] += (channels[channel] - rows[offset]) * coverage;
      }
    }
  }
}

/** Paints `layers` in order and returns an 8-bit RGB PNG file. */
export function renderPng(layers: readonly Layer[]): Buffer<ArrayBuffer> {
  const rows = Buffer.alloc(ROW_LENGTH * HEIGHT);
  layers.forEach((layer) => paintLayer(rows, layer));
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(WIDTH);
  header.writeUInt32BE(HEIGHT, 4);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(rows)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
