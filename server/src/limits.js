import {CURRENCIES} from './currencies.js';

const MEGABYTE = 1024 * 1024;

/**
 * Input rules that the server and the app's forms share. openapi.json
 * publishes them as `x-limits`, from which the app's copy is generated.
 * Lengths count Unicode code points.
 */
export const LIMITS = {
  signInCodeLength: 6,
  minHandleLength: 3,
  maxHandleLength: 30,
  handlePattern: '^[a-z0-9_]+$',
  maxNameLength: 80,
  maxEmailLength: 254,
  maxBioLength: 300,
  maxAddressLength: 200,
  maxDescriptionLength: 1000,
  maxNoteLength: 500,
  maxCaptionLength: 2200,
  maxCommentLength: 500,
  maxMessageLength: 4000,
  maxReviewLength: 1000,
  maxSearchLength: 100,
  minDurationMin: 5,
  maxDurationMin: 600,
  maxPriceCents: 99_999_999,
  maxIntervalsPerDay: 8,
  maxMinNoticeMinutes: 30 * 24 * 60,
  maxServiceCount: 300,
  maxTeamSize: 100,
  maxBlockDays: 366,
  refundCutoffHours: 24,
  maxAdvanceDays: 365,
  maxRangeDays: 62,
  minRadiusKm: 1,
  defaultRadiusKm: 10,
  maxRadiusKm: 50,
  maxPhotoBytes: 20 * MEGABYTE,
  maxPhotoPixels: 120_000_000,
  maxVideoBytes: 200 * MEGABYTE,
  maxVideoSeconds: 60,
  maxPostPhotoCount: 10,
  maxPostTagCount: 20,
  maxPageSize: 50,
  maxJsonBytes: 100 * 1024,
  currencies: CURRENCIES,
};
