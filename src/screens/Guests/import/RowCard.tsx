import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {
  Card,
  createThemedStyles,
  Icon,
  Row,
  Stack,
  Text,
} from '../../../components';

type Props = {
  rowNumber: number;
  name: string;
  description: string;
  isAccepted: boolean;
  children?: ReactNode;
};

/** One row of the file, with its details or the reason for skipping it. */
export function RowCard({
  rowNumber,
  name,
  description,
  isAccepted,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row accessible>
        <Icon
          icon={isAccepted ? CircleCheck : CircleAlert}
          colour={isAccepted ? 'successText' : 'dangerText'}
        />
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {[`Row ${rowNumber}`, name].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="small" colour="textSecondary">
            {description}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({radii, spacing}) => ({
  card: {
    marginTop: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
}));
