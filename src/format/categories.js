/** `label` names the category on a chip, and `providerLabel` a business in it. */
export const CATEGORIES = {
  hair: {label: 'Hair', providerLabel: 'Hair salon', illustration: 'hair'},
  barber: {
    label: 'Barber',
    providerLabel: 'Barber shop',
    illustration: 'barber',
  },
  nails: {label: 'Nails', providerLabel: 'Nail salon', illustration: 'nails'},
  brows_lashes: {
    label: 'Brows & lashes',
    providerLabel: 'Brows & lashes',
    illustration: 'lashes',
  },
  makeup: {
    label: 'Makeup',
    providerLabel: 'Makeup artist',
    illustration: 'makeup',
  },
  waxing: {
    label: 'Waxing',
    providerLabel: 'Waxing studio',
    illustration: 'waxing',
  },
  massage_spa: {
    label: 'Massage & spa',
    providerLabel: 'Massage & spa',
    illustration: 'spa',
  },
  tattoo: {
    label: 'Tattoo',
    providerLabel: 'Tattoo parlor',
    illustration: 'tattoo',
  },
  piercing: {
    label: 'Piercing',
    providerLabel: 'Piercing shop',
    illustration: 'piercing',
  },
};
