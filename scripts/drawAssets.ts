// Draws every file in assets/. Run `npx tsx scripts/drawAssets.ts` after a change, and commit the result.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { BRAND } from '../config/brand';

const ASSETS = join(__dirname, '..', 'assets');
const WHITE = '#FFFFFF';

// The mark is drawn on a square of 100: a road running to the horizon under a toll gantry.
const GANTRY = 'M4 62V22a10 10 0 0 1 10-10h72a10 10 0 0 1 10 10v40';
const ROAD = 'M39 31h22l25 59H14z';
const LANE_MARKS = 'M48.6 35h2.8l.4 9h-3.6zM47.9 51h4.2l.6 13h-5.4zM46.9 72h6.2l.9 18h-8z';

/** The mark, centred on the square and taking `share` of its width. */
function mark(share: number, road: string, gantry: string): string {
  const margin = (100 - 100 * share) / 2;
  return `
    <mask id="lanes"><rect width="100" height="100" fill="white"/><path d="${LANE_MARKS}"/></mask>
    <g transform="translate(${margin} ${margin}) scale(${share})">
      <path d="${GANTRY}" fill="none" stroke="${gantry}" stroke-width="8" stroke-linecap="round"/>
      <path d="${ROAD}" fill="${road}" mask="url(#lanes)"/>
    </g>`;
}

const colourMark = (share: number): string => mark(share, WHITE, BRAND.blue);
const tile = (fill: string, radius: number): string =>
  `<rect width="100" height="100" rx="${radius}" fill="${fill}"/>`;

// A launcher may crop an adaptive icon to the central 66 of its 108 dp; the mark's corners stay inside that.
const ADAPTIVE_SHARE = 0.44;

const PICTURES = [
  { name: 'icon', pixels: 1024, drawing: tile(BRAND.navy, 0) + colourMark(0.64) },
  { name: 'adaptive-icon', pixels: 1024, drawing: colourMark(ADAPTIVE_SHARE) },
  { name: 'adaptive-icon-monochrome', pixels: 1024, drawing: mark(ADAPTIVE_SHARE, WHITE, WHITE) },
  { name: 'splash-day', pixels: 512, drawing: tile(BRAND.navy, 22) + colourMark(0.64) },
  { name: 'splash-night', pixels: 512, drawing: tile(BRAND.raisedNavy, 22) + colourMark(0.64) },
  { name: 'favicon', pixels: 48, drawing: tile(BRAND.navy, 22) + colourMark(0.74) },
  // Android keeps only the shape of a notification icon.
  { name: 'notification-icon', pixels: 96, drawing: mark(0.9, WHITE, WHITE) },
];

async function drawPictures(): Promise<void> {
  for (const { name, pixels, drawing } of PICTURES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${drawing}</svg>`;
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9 })
      .toFile(join(ASSETS, `${name}.png`));
  }
}

/** Notes in a row, pitched above road noise and within reach of a phone's small speaker. */
function tone(notes: number[], noteSeconds: number): Buffer {
  const rate = 16_000;
  const samplesPerNote = rate * noteSeconds;
  const soundingSeconds = 0.8 * noteSeconds;
  const fadeSeconds = 0.015;

  const samples = Buffer.alloc(notes.length * samplesPerNote * 2);
  notes.forEach((hertz, note) => {
    for (let index = 0; index < samplesPerNote; index += 1) {
      const seconds = index / rate;
      // A note that starts or stops abruptly clicks.
      const gain = Math.max(0, Math.min(1, seconds / fadeSeconds, (soundingSeconds - seconds) / fadeSeconds));
      const phase = 2 * Math.PI * hertz * seconds;
      const wave = 0.8 * Math.sin(phase) + 0.2 * Math.sin(2 * phase);
      samples.writeInt16LE(Math.round(gain * wave * 32_767), (note * samplesPerNote + index) * 2);
    }
  });
  return monoWav(samples, rate, 2);
}

/** 8- or 16-bit PCM, which both Android and iOS play. */
function monoWav(samples: Buffer, rate: number, sampleBytes: 1 | 2): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(rate, 24);
  header.writeUInt32LE(rate * sampleBytes, 28); // bytes a second
  header.writeUInt16LE(sampleBytes, 32);
  header.writeUInt16LE(8 * sampleBytes, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

// Three rising notes mean "slow down", and two falling ones "listen".
writeFileSync(join(ASSETS, 'speed_alert.wav'), tone([1047, 1319, 1568], 0.25));
writeFileSync(join(ASSETS, 'chime.wav'), tone([1175, 880], 0.16));
// 8-bit samples have no sign, so silence is 128.
writeFileSync(join(ASSETS, 'silence.wav'), monoWav(Buffer.alloc(16 * 8_000, 128), 8_000, 1));
void drawPictures();
