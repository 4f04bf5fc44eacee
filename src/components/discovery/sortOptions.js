/** `label` names a sort order on its chip, and `title` heads a list in that order. */
export const SORT_OPTIONS = {
  distance: {label: 'Distance', title: 'Nearest'},
  rating: {label: 'Rating', title: 'Top rated'},
  price: {label: 'Price', title: 'Lowest price'},
};
