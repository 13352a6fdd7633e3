import { type FileHandle, open } from 'node:fs/promises';

/** A 32-bit size, a four-letter type and, if that size is 1, a 64-bit size. */
const MAX_HEADER_BYTES = 16;
const MIN_BOX_BYTES = 8;

/** The movie box is among the first few. Only a fragmented file has more. */
const MAX_INSPECTED_BOXES = 32;

/** The box with an H.264 track's decoder configuration. */
const H264_CONFIGURATION_TYPE = 'avcC';

interface Box {
  type: string;
  offset: number;
  size: number;
}

async function readBox(file: FileHandle, offset: number, fileSize: number): Promise<Box> {
  const { buffer } = await file.read(Buffer.alloc(MAX_HEADER_BYTES), 0, MAX_HEADER_BYTES, offset);
  const type = buffer.toString('latin1', 4, 8);
  const size = buffer.readUInt32BE(0);
  if (size === 0) return { type, offset, size: fileSize - offset };
  if (size === 1) return { type, offset, size: Number(buffer.readBigUInt64BE(8)) };
  return { type, offset, size };
}

/** The file's top-level boxes. Empty if it is truncated or is not made of boxes. */
async function listBoxes(file: FileHandle): Promise<Box[]> {
  const { size: fileSize } = await file.stat();
  const boxes: Box[] = [];
  let offset = 0;
  while (offset < fileSize && boxes.length < MAX_INSPECTED_BOXES) {
    const box = await readBox(file, offset, fileSize);
    offset += box.size;
    if (box.size < MIN_BOX_BYTES || offset > fileSize) return [];
    boxes.push(box);
  }
  return boxes;
}

export type VideoFormat = 'h264' | 'otherCodec' | 'notMp4';

/** Reads the container's structure only, and decodes no frame. */
export async function detectVideoFormat(filePath: string): Promise<VideoFormat> {
  const file = await open(filePath);
  try {
    const boxes = await listBoxes(file);
    const movie = boxes.find(({ type }) => type === 'moov');
    if (boxes[0]?.type !== 'ftyp' || !movie) return 'notMp4';
    const { buffer } = await file.read(Buffer.alloc(movie.size), 0, movie.size, movie.offset);
    return buffer.includes(H264_CONFIGURATION_TYPE) ? 'h264' : 'otherCodec';
  } finally {
    await file.close();
  }
}
