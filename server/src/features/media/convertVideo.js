import {
  Conversion,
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

// A measured duration differs from the nominal one by a few frames.
const DURATION_TOLERANCE_SECONDS = 0.5;
const READ_CACHE_BYTES = 1024 * 1024;
// H.264 and HEVC, which both iOS and Android play.
const SUPPORTED_CODECS = ['avc', 'hevc'];

async function inspectVideo(input) {
  const track = await input.getPrimaryVideoTrack();
  if (!SUPPORTED_CODECS.includes(await track?.getCodec())) {
    throw new UnsupportedMediaError('file has no H.264 or HEVC video track');
  }
  const durationSeconds = await input.computeDuration();
  if (durationSeconds > LIMITS.maxVideoSeconds + DURATION_TOLERANCE_SECONDS) {
    throw new MediaLimitError(
      'video_too_long',
      `file (${durationSeconds.toFixed(1)} s) exceeds ${LIMITS.maxVideoSeconds} s`,
    );
  }
  const declaredSeconds = await input.getDurationFromMetadata();
  if (declaredSeconds > durationSeconds + DURATION_TOLERANCE_SECONDS) {
    throw new UnsupportedMediaError(
      `file is truncated at ${durationSeconds} s of ${declaredSeconds} s`,
    );
  }
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationMs: Math.round(durationSeconds * SECOND_MS),
  };
}

async function copyTracks(input, output) {
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    tags: {},
    copy: {mode: 'forced', shiftTolerance: Infinity},
    showWarnings: false,
  });
  const [discarded] = conversion.discardedTracks;
  if (discarded) {
    throw new UnsupportedMediaError(
      `file has an unusable ${discarded.track.type} track (${discarded.reason})`,
    );
  }
  await conversion.execute();
}

async function remuxVideo(input, outputPath) {
  const output = new Output({
    format: new Mp4OutputFormat({fastStart: 'reserve'}),
    // The muxer already writes half a second at a time, which chunking would copy.
    target: new FilePathTarget(outputPath, {chunked: false}),
  });
  try {
    await copyTracks(input, output);
  } catch (error) {
    await output.cancel();
    throw error;
  }
}

/**
 * Copies the video and audio tracks of `sourcePath`, without re-encoding, into a
 * streamable MP4. Tags and metadata tracks, which hold the location, are dropped.
 */
export async function convertVideo(sourcePath, outputPath) {
  const input = new Input({
    source: new FilePathSource(sourcePath, {maxCacheSize: READ_CACHE_BYTES}),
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
