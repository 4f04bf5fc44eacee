import {useController, useForm} from 'react-hook-form';
import {View} from 'react-native';

import LIMITS from '../../api/limits.json';
import {BusinessPhoto} from '../../components/BusinessPhoto';
import {CountedTextField} from '../../components/form/CountedTextField';
import {DiscardChangesSheet} from '../../components/form/DiscardChangesSheet';
import {FormScrollView} from '../../components/form/FormScrollView';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {ListRow} from '../../components/ListRow';
import {ScreenFooter} from '../../components/ScreenFooter';
import {StarRatingInput} from '../../components/StarRatingInput';
import {Text} from '../../components/Text';
import {formatDate, getLocalDate} from '../../format/dates';
import {getFirstName, joinDetails} from '../../format/text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {usePlatform} from '../../platform/PlatformContext';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

const RATING_LABELS = [
  'Tap a star',
  'Terrible',
  'Poor',
  'Okay',
  'Good',
  'Loved it',
];

function ReviewedAppointment({
  appointment: {business, serviceName, staff, start},
}) {
  const styles = useStyles();
  return (
    <ListRow
      leading={
        <BusinessPhoto
          uri={business.cover?.thumbnail}
          categories={business.categories}
          style={styles.photo}
        />
      }
      title={business.name}
      subtitle={joinDetails(
        staff
          ? `${serviceName} with ${getFirstName(staff.displayName)}`
          : serviceName,
        formatDate(getLocalDate(start, business.timezone), 'monthDay'),
      )}
      style={styles.summary}
    />
  );
}

function RatingField({control}) {
  const styles = useStyles();
  const {field, fieldState} = useController({
    control,
    name: 'rating',
    rules: {min: {value: 1, message: 'Choose from 1 to 5 stars.'}},
  });
  useAnnouncement(fieldState.error?.message);
  return (
    <View style={styles.rating}>
      <Text role="heading" variant="display" align="center">
        How was your visit?
      </Text>
      <StarRatingInput
        value={field.value}
        size={40}
        style={styles.stars}
        onChange={field.onChange}
      />
      {fieldState.error ? (
        <Text role="alert" color="danger">
          {fieldState.error.message}
        </Text>
      ) : (
        <Text color="textMuted">{RATING_LABELS[field.value]}</Text>
      )}
    </View>
  );
}

export function ReviewForm({appointment, initialRating = 0, onSubmit}) {
  const {haptics} = usePlatform();
  const form = useForm({defaultValues: {rating: initialRating, body: ''}});
  const submit = useFormSubmit(form, async values => {
    await onSubmit(values);
    haptics.playFeedback('success');
  });

  return (
    <>
      <FormScrollView>
        <ReviewedAppointment appointment={appointment} />
        <RatingField control={form.control} />
        <CountedTextField
          control={form.control}
          name="body"
          label="Comment (optional)"
          placeholder="What would you tell a friend?"
          hint="Your review is public, with your name and photo."
          maxLength={LIMITS.maxReviewLength}
        />
      </FormScrollView>
      <ScreenFooter>
        <SubmitButton label="Post review" {...submit} />
      </ScreenFooter>
      <DiscardChangesSheet control={form.control} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandSurface,
  },
  photo: {width: 52, height: 52, borderRadius: RADIUS.control},
  rating: {alignItems: 'center', gap: SPACING.sm, marginVertical: SPACING.sm},
  stars: {gap: SPACING.sm, marginTop: SPACING.xs},
}));
