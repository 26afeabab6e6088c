import {View} from 'react-native';
import {createThemedStyles, Row, Stack, Text} from '../../../components';

const STEP_NUMBERS = [1, 2, 3];

export function StepHeading({
  stepNumber,
  title,
}: {
  stepNumber: number;
  title: string;
}) {
  const styles = useStyles();
  return (
    <Stack>
      <Row gap="xs" aria-hidden>
        {STEP_NUMBERS.map(number => (
          <View
            key={number}
            style={[styles.bar, number <= stepNumber && styles.reachedBar]}
          />
        ))}
      </Row>
      <Stack gap="none">
        <Text variant="caption" colour="textSecondary">
          Step {stepNumber} of {STEP_NUMBERS.length}
        </Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = createThemedStyles(({colours, radii, spacing}) => ({
  bar: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colours.border,
  },
  reachedBar: {backgroundColor: colours.brand},
}));
