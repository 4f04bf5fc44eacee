import {createThemedStyles, GUTTER, RADIUS, SPACING} from '../../theme';
import {ServiceSummary} from '../appointment/ServiceSummary';

/** The tinted ServiceSummary that says what a SlotPicker's times are for. */
export function ServiceCard(rowProps) {
  return <ServiceSummary style={useStyles().card} {...rowProps} />;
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
