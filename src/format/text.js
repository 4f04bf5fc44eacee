export function countCodePoints(text) {
  return [...text].length;
}

export function getFirstName(displayName) {
  return displayName.split(' ')[0];
}

export function getInitials(displayName) {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

/** Joins the parts that are present: "Barber shop · 0.6 km". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
