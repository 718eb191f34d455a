import type { Schemas } from '../../../src/api/types';
import type { DemoContext } from '../context';
import { createBox, createDisc, HEIGHT, type Layer, renderPng, WIDTH } from './canvas';

const BACKGROUND = createBox(0, 0, WIDTH, HEIGHT);
const COPPER = 0xb8733a;
const STEEL = 0xb9c1cc;
const DARK_STEEL = 0x6b7480;

function drawSurgeProtector(failedIndex?: number): Layer[] {
  const cartridges = [0, 1, 2, 3].flatMap((index): Layer[] => {
    const left = 104 + index * 70;
    return [
      [createBox(left + 25, 0, 12, 90), [0x2f5fd0, 0x6b4226, 0x1c1c1c, 0x8a8a8a][index]],
      [createBox(left, 80, 62, 200), 0xf3f1ea],
      [createDisc(left + 31, 102, 10), DARK_STEEL],
      [createBox(left + 6, 126, 50, 108), 0xe3b23c],
      [createBox(left + 16, 144, 30, 20), index === failedIndex ? 0xd92d20 : 0x12a150],
      [createDisc(left + 31, 258, 10), DARK_STEEL],
    ];
  });
  return [
    [BACKGROUND, 0x565e69],
    [createBox(0, 160, WIDTH, 40), STEEL],
    [createBox(232, 270, 14, 90), 0x7cb342],
    ...cartridges,
  ];
}

const DRAWINGS = {
  mast: [
    [BACKGROUND, 0x8fc1ec],
    [createDisc(90, 90, 30), 0xf4f8fd],
    [createDisc(128, 76, 40), 0xf4f8fd],
    [createDisc(166, 94, 26), 0xf4f8fd],
    [createBox(0, 292, WIDTH, 68), 0x7d848e],
    [createBox(0, 284, WIDTH, 12), 0xd5d9df],
    [createBox(60, 244, 90, 42), 0xa7aeb8],
    [createBox(276, 88, 8, 200), DARK_STEEL],
    [createBox(278, 24, 4, 60), DARK_STEEL],
    [createDisc(280, 84, 16), 0xe6eaf0],
    [createBox(285, 110, 3, 172), COPPER],
    [createBox(285, 280, 195, 4), COPPER],
    [createBox(256, 274, 48, 12), DARK_STEEL],
  ],
  pit: [
    [BACKGROUND, 0x6f9a4e],
    [createBox(0, 0, WIDTH, 70), 0xd9cdb8],
    [createBox(130, 100, 220, 220), 0xbdbab2],
    [createBox(152, 122, 176, 176), 0x3f3226],
    [createBox(232, 0, 16, 215), COPPER],
    [createBox(222, 0, 36, 52), STEEL],
    [createDisc(240, 222, 22), COPPER],
    [createBox(210, 180, 60, 26), 0xd4af37],
    [createDisc(222, 193, 6), DARK_STEEL],
    [createDisc(258, 193, 6), DARK_STEEL],
  ],
  failedSurgeProtector: drawSurgeProtector(2),
  surgeProtector: drawSurgeProtector(),
} satisfies Record<string, Layer[]>;

export function renderDrawing(name: keyof typeof DRAWINGS): Buffer<ArrayBuffer> {
  return renderPng(DRAWINGS[name]);
}

export async function uploadDrawing(
  { serverUrl, admin }: DemoContext,
  siteId: string,
  name: keyof typeof DRAWINGS,
  caption: string,
): Promise<Schemas['PhotoReference']> {
  const body = new FormData();
  body.append('file', new Blob([renderDrawing(name)]), `${name}.png`);
  const response = await fetch(`${serverUrl}/photos?siteId=${siteId}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${admin.token}` },
    body,
  });
  if (!response.ok) {
    throw new Error(`upload of drawing ${name} failed with status ${response.status}`);
  }
  const { id } = (await response.json()) as Schemas['Photo'];
  return { id, caption };
}
