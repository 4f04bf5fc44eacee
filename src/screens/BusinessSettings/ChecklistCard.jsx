import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {BrandGradient} from '../../components/BrandGradient';
import {CHECKLIST_STEPS} from '../../components/business/checklistSteps';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {StepProgress} from '../../components/StepProgress';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

/** The open steps of the business's checklist. Renders nothing once all are done. */
export function ChecklistCard({business}) {
  const navigation = useNavigation();
  const {checklist, isListed} = business;
  const openSteps = checklist.filter(({isDone}) => !isDone);
  const completedCount = checklist.length - openSteps.length;
  if (openSteps.length === 0) {
    return null;
  }
  return (
    <Card>
      <BrandGradient style={styles.header}>
        <Text role="heading" variant="heading">
          {isListed ? 'Finish your profile' : 'Get listed in Discover'}
        </Text>
        <Text variant="small" color="textMuted">
          {`${completedCount} of ${checklist.length} done`}
        </Text>
        <StepProgress
          completedCount={completedCount}
          stepCount={checklist.length}
          style={styles.progress}
        />
      </BrandGradient>
      {openSteps.map(({step, isRequired}) => (
        <ListRow
          key={step}
          leading={<Icon name="ellipse-outline" size={22} color="brand" />}
          title={CHECKLIST_STEPS[step].title}
          subtitle={isRequired && 'Needed before clients can book'}
          onPress={() => navigation.navigate(CHECKLIST_STEPS[step].screenName)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {padding: SPACING.lg, paddingBottom: SPACING.sm},
  progress: {marginTop: SPACING.md},
});
