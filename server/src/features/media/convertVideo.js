import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';

import {
  classifyParseError,
  MediaLimitError,
  UnsupportedMediaError,
} from './errors.js';
import {VIDEO_FILE_NAME} from './storageNames.js';
import {LIMITS} from '../../limits.js';
import {SECOND_MS} from '../../time.js';

// A recording that a phone limits to 60 s can be a few frames longer.
const DURATION_TOLERANCE_SECONDS = 0.5;
const WRITE_CHUNK_BYTES = 1024 * 1024;
// H.264 and HEVC, which both iOS and Android play.
const SUPPORTED_CODECS = ['avc', 'hevc'];

// The sample table of a truncated file lists packets whose bytes are missing.
async function isTrackComplete(track) {
  const lastPacket = await new EncodedPacketSink(track).getPacket(Infinity);
  return lastPacket !== null;
}

async function inspectVideo(input) {
  const track = await input.getPrimaryVideoTrack();
  if (!SUPPORTED_CODECS.includes(await track?.getCodec())) {
    throw new UnsupportedMediaError('file has no H.264 or HEVC video track');
  }
  if (!(await isTrackComplete(track))) {
    throw new UnsupportedMediaError('file is a truncated video');
  }
  const durationSeconds = await input.computeDuration();
  if (durationSeconds > LIMITS.maxVideoSeconds + DURATION_TOLERANCE_SECONDS) {
    throw new MediaLimitError(
      'video_too_long',
      `file (${durationSeconds.toFixed(1)} s) exceeds ${LIMITS.maxVideoSeconds} s`,
    );
  }
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationMs: Math.round(durationSeconds * SECOND_MS),
  };
}

async function remuxVideo(input, outputPath) {
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({fastStart: 'reserve'}),
      target: new FilePathTarget(outputPath, {chunkSize: WRITE_CHUNK_BYTES}),
    }),
    tracks: 'primary',
    tags: {},
    copy: {mode: 'forced', shiftTolerance: Infinity},
    showWarnings: false,
  });
  await conversion.execute();
}

/**
 * Copies the picture and sound of `sourcePath`, without re-encoding, into a
 * streamable MP4. Tags and metadata tracks, which hold the location, are dropped.
 */
export async function convertVideo(sourcePath, outputPath) {
  const input = new Input({
    source: new FilePathSource(sourcePath),
    formats: [MP4, QTFF],
  });
  try {
    const properties = await inspectVideo(input);
    await remuxVideo(input, outputPath);
    return {
      type: 'video',
      ...properties,
      files: [{fileName: VIDEO_FILE_NAME, filePath: outputPath}],
    };
  } catch (error) {
    throw classifyParseError(
      error,
      new UnsupportedMediaError('file is not a readable video', error),
    );
  } finally {
    input.dispose();
  }
}
