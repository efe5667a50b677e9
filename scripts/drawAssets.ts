// Draws every file in assets/. Run `npx tsx scripts/drawAssets.ts` after a change, and commit the result.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const ASSETS = join(__dirname, '..', 'assets');

/** Three rising notes, pitched above road noise and within reach of a phone's small speaker. */
function speedAlertTone(): Buffer {
  const rate = 16_000;
  const notes = [1047, 1319, 1568];
  const samplesPerNote = rate * 0.25;
  const soundingSeconds = 0.2;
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
  return monoWav(samples, rate);
}

/** 16-bit PCM, which both Android and iOS accept as a notification sound. */
function monoWav(samples: Buffer, rate: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(rate, 24);
  header.writeUInt32LE(rate * 2, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a sample
  header.writeUInt16LE(16, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

writeFileSync(join(ASSETS, 'speed_alert.wav'), speedAlertTone());
