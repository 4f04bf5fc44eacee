import {MINUTE_MS} from '../../time.js';

const CARD_SLOT_COUNT = 3;
const SLOT_GAPS_MS = [60 * MINUTE_MS, 30 * MINUTE_MS];

function filterByGap(slots, minGapMs) {
  const spacedSlots = slots.slice(0, 1);
  for (const start of slots) {
    if (start - spacedSlots.at(-1) >= minGapMs) {
      spacedSlots.push(start);
    }
  }
  return spacedSlots;
}

/** Picks the first of the ascending `slots` and two more, at the widest gap that yields three. */
export function pickSpacedSlots(slots) {
  const spacedSlots = SLOT_GAPS_MS.map(gapMs => filterByGap(slots, gapMs)).find(
    candidates => candidates.length >= CARD_SLOT_COUNT,
  );
  return (spacedSlots ?? slots).slice(0, CARD_SLOT_COUNT);
}
