import {StyleSheet, View} from 'react-native';

import {FormIntro} from '../../components/form/FormIntro';
import {StepProgress} from '../../components/StepProgress';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SPACING} from '../../theme';

const STEP_COUNT = 3;

export function StepIntro({stepNumber, ...introProps}) {
  const stepLabel = `Step ${stepNumber} of ${STEP_COUNT}`;
  useAnnouncement(stepLabel);
  return (
    <View style={styles.intro}>
      <StepProgress
        completedCount={stepNumber}
        stepCount={STEP_COUNT}
        style={styles.progress}
      />
      <Text variant="small" weight="semibold" color="brand">
        {stepLabel}
      </Text>
      <FormIntro {...introProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {gap: SPACING.xs, marginTop: -SPACING.sm},
  progress: {marginBottom: SPACING.md},
});
