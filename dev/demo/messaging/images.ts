import { createBox, createDisc, HEIGHT, type Layer, renderPng, WIDTH } from '../fieldwork/canvas';

/** A rod on a disc of the firm's color. */
export function drawLogo(color: number): Layer[] {
  return [
    [createBox(0, 0, WIDTH, HEIGHT), 0xffffff],
    [createDisc(240, 180, 176), color],
    [createBox(228, 90, 24, 180), 0xffffff],
    [createBox(160, 256, 160, 24), 0xffffff],
    [createDisc(240, 88, 34), 0xffc53d],
  ];
}

/** A stone wall with a down conductor that is cut above its guard. */
export const CUT_CONDUCTOR: Layer[] = [
  [createBox(0, 0, WIDTH, HEIGHT), 0xd8cdb8],
  ...[50, 110, 170, 230, 290].map((top): Layer => [createBox(0, top, WIDTH, 3), 0xbcae94]),
  [createBox(0, 325, WIDTH, 35), 0x6b8e4e],
  [createBox(232, 0, 16, 150), 0xb4652f],
  [createBox(222, 70, 36, 10), 0x59606b],
  [createBox(232, 215, 16, 30), 0xb4652f],
  [createBox(226, 240, 28, 90), 0x8b939e],
];

export async function uploadImage<Result>(
  method: 'POST' | 'PUT',
  url: string,
  token: string,
  layers: Layer[],
): Promise<Result> {
  const body = new FormData();
  body.append('file', new Blob([renderPng(layers)]), 'image.png');
  const response = await fetch(url, {
    method,
    headers: { Authorization: `Bearer ${token}` },
    body,
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} failed with status ${response.status}`);
  }
  return (await response.json()) as Result;
}
