import type {ReactNode} from 'react';
import {createThemedStyles} from '../theme';
import {Row, Stack} from './Stack';
import {Text} from './Text';

type Props = {title: string; action?: ReactNode; children?: ReactNode};

/** A heading, with an optional action at its end, above `children`. */
export function Section({title, action, children}: Props) {
  const styles = useStyles();
  return (
    <Stack style={styles.section}>
      <Row>
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  section: {marginTop: spacing.sm},
  title: {flex: 1},
}));
