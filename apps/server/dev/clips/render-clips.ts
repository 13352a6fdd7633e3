/** Renders the exercise animations that are committed beside the library feature. Needs ffmpeg. */
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import sharp from 'sharp';
import { CLIP_DIRECTORY, getVideoFileName } from '../../src/features/library/video-files';
import { drawFrame } from './draw-frame';
import { type Movement, MOVEMENTS } from './movements';

const FRAME_RATE = 30;

/** H.264 with the index at the front, which every phone and browser streams. */
// prettier-ignore
const FFMPEG_ARGUMENTS = [
  '-y', '-loglevel', 'error',
  '-f', 'image2pipe', '-framerate', String(FRAME_RATE), '-i', '-',
  '-c:v', 'libx264', '-profile:v', 'main', '-pix_fmt', 'yuv420p', '-crf', '20',
  '-movflags', '+faststart',
];

/** One repetition, which ends where it starts so that the clip loops. */
function renderFrames(movement: Movement): Promise<Buffer[]> {
  const frameCount = movement.durationSec * FRAME_RATE;
  const frames = Array.from({ length: frameCount }, (_, frameIndex) => {
    const progress = (1 - Math.cos((2 * Math.PI * frameIndex) / frameCount)) / 2;
    return sharp(Buffer.from(drawFrame(movement, progress)))
      .png()
      .toBuffer();
  });
  return Promise.all(frames);
}

for (const [clipId, movement] of Object.entries(MOVEMENTS)) {
  const outputPath = join(CLIP_DIRECTORY, getVideoFileName(clipId));
  execFileSync('ffmpeg', [...FFMPEG_ARGUMENTS, outputPath], {
    input: Buffer.concat(await renderFrames(movement)),
  });
  console.log(outputPath);
}
