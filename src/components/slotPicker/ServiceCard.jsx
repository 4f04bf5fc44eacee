import {createThemedStyles, GUTTER, RADIUS, SPACING} from '../../theme';
import {ServiceRow} from '../appointment/ServiceRow';

/** The tinted ServiceRow that says what a SlotPicker's times are for. */
export function ServiceCard(rowProps) {
  return <ServiceRow style={useStyles().card} {...rowProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginHorizontal: GUTTER,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandSurface,
  },
}));
