/** Draws the demo's Wall photos, so that the repository holds no image of anyone. */
import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 900;

function drawSky(top: string, bottom: string, sunX: number): string {
  return `
    <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="350" r="150" fill="#fff" opacity="0.18"/>
    <circle cx="${sunX}" cy="350" r="84" fill="#fff6dc"/>`;
}

function drawRidges(colors: string[]): string {
  return colors
    .map((color, index) => {
      const y = 450 + index * 125;
      const bend = index % 2 === 0 ? -130 : 90;
      return `<path d="M0 ${y} q300 ${bend} 600 0 t600 -30 V${HEIGHT} H0z" fill="${color}"/>`;
    })
    .join('');
}

function drawRunner(x: number, y: number, scale: number, shirtColor: string): string {
  return `
    <g transform="translate(${x} ${y}) scale(${scale})" fill="none" stroke="#1c1a2b" stroke-width="13" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="27" cy="-176" r="10" fill="#1c1a2b"/>
      <path d="M0 -88 l44 26 -12 52 M0 -88 l-24 42 -48 -8"/>
      <path d="M15 -142 l-36 10 -10 28 M15 -142 l20 28 28 -14" stroke-width="10"/>
      <path d="M15 -140 L2 -94" stroke="${shirtColor}" stroke-width="27"/>
    </g>`;
}

function drawTrack(): string {
  const laneLines = Array.from(
    { length: 7 },
    (_, index) =>
      `<ellipse cx="100" cy="540" rx="${620 + index * 130}" ry="${70 + index * 58}" fill="none" stroke="#fff" stroke-width="5"/>`,
  );
  return `
    <clipPath id="ground"><rect y="500" width="${WIDTH}" height="400"/></clipPath>
    <g clip-path="url(#ground)">
      <rect y="500" width="${WIDTH}" height="400" fill="#c4502e"/>
      <ellipse cx="100" cy="540" rx="620" ry="70" fill="#2f7d4f"/>
      ${laneLines.join('')}
    </g>`;
}

const SCENES = {
  sunrise: [
    drawSky('#f2789a', '#ffd79a', 760),
    drawRidges(['#d98a8c', '#b06a86', '#7d4f7c']),
    drawRunner(560, 770, 1.7, '#ffffff'),
  ],
  track: [
    drawSky('#27356e', '#f7a765', 930),
    drawTrack(),
    drawRunner(330, 720, 1.4, '#ffd24a'),
    drawRunner(560, 760, 1.6, '#ffffff'),
    drawRunner(810, 790, 1.8, '#4fc3e8'),
  ],
  trail: [
    drawSky('#5db2e8', '#e3f5f4', 360),
    drawRidges(['#93c7b4', '#5da883', '#3a8a5e']),
    drawRunner(470, 770, 1.4, '#ff7a3d'),
    drawRunner(700, 820, 1.6, '#ffffff'),
  ],
  frost: [
    drawSky('#8fa6d6', '#f4e9ef', 600),
    drawRidges(['#b9c6e4', '#d8e1f2', '#f5f8fd']),
    drawRunner(610, 800, 1.6, '#e2483d'),
  ],
};

export type SceneName = keyof typeof SCENES;

export function renderScene(name: SceneName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${SCENES[name].join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
