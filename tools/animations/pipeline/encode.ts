import { execFileSync } from 'node:child_process';

import type { Frame } from '../renderer/renderFrame';
import { FRAME_RATE } from '../rig/clip';
import { OUTPUT_SETTINGS } from './outputSettings';

const TO_BT709 =
  'scale=out_color_matrix=bt709:out_range=tv:flags=lanczos+accurate_rnd+full_chroma_int';

const H264_OPTIONS = [
  ...['-vf', `${TO_BT709},format=yuv420p`],
  ...['-c:v', 'libx264', '-preset', 'veryslow', '-threads', '1'],
  ...['-crf', String(OUTPUT_SETTINGS.constantRateFactor), '-profile:v', 'high', '-level', '3.1'],
  ...['-x264-params', 'aq-mode=3:ref=4:keyint=600:scenecut=0'],
  ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
  ...['-color_range', 'tv', '-movflags', '+faststart', '-an'],
];

function runFfmpeg(frames: Frame[], sizePx: number, outputOptions: string[]): void {
  const inputOptions = [
    ...['-f', 'rawvideo', '-pix_fmt', 'rgb24', '-s', `${String(sizePx)}x${String(sizePx)}`],
    ...['-r', String(FRAME_RATE), '-i', '-'],
  ];
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...inputOptions, ...outputOptions], {
    input: Buffer.concat(frames.map((frame) => new Uint8Array(frame.buffer))),
  });
}

export function writeVideo(frames: Frame[], sizePx: number, outputPath: string): void {
  runFfmpeg(frames, sizePx, [...H264_OPTIONS, outputPath]);
}

/** Writes the first of `frames` as WebP. BGRA input leaves the YUV conversion to libwebp. */
export function writeStill(
  frames: Frame[],
  sizePx: number,
  quality: number,
  outputPath: string,
): void {
  const options = ['-c:v', 'libwebp', '-pix_fmt', 'bgra', '-compression_level', '6'];
  runFfmpeg(frames.slice(0, 1), sizePx, [...options, '-quality', String(quality), outputPath]);
}

export function writeSheet(rows: Frame[][], sizePx: number, outputPath: string): void {
  const layout = `tile=${String(rows[0]?.length)}x${String(rows.length)}:padding=2`;
  runFfmpeg(rows.flat(), sizePx, ['-vf', layout, '-frames:v', '1', outputPath]);
}
