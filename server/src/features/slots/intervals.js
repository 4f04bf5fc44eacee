// An interval is a half-open `{start, end}` in epoch milliseconds.

/** Returns sorted, disjoint intervals. Touching ones merge and empty ones are dropped. */
export function mergeIntervals(intervals) {
  const merged = [];
  const sorted = intervals
    .filter(({start, end}) => start < end)
    .sort((first, second) => first.start - second.start);
  for (const {start, end} of sorted) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      merged.push({start, end});
    }
  }
  return merged;
}

/** Both arguments must be sorted and disjoint. */
export function intersectIntervals(firstIntervals, secondIntervals) {
  const intersections = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (
    firstIndex < firstIntervals.length &&
    secondIndex < secondIntervals.length
  ) {
    const first = firstIntervals[firstIndex];
    const second = secondIntervals[secondIndex];
    const start = Math.max(first.start, second.start);
    const end = Math.min(first.end, second.end);
    if (start < end) {
      intersections.push({start, end});
    }
    if (first.end < second.end) {
      firstIndex += 1;
    } else {
      secondIndex += 1;
    }
  }
  return intersections;
}
