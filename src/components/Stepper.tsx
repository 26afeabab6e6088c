import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {createThemedStyles} from '../theme';
import {IconButton} from './IconButton';
import {LabelBlock, type LabelBlockProps} from './LabelBlock';
import {Row} from './Stack';
import {Text} from './Text';

type Props = LabelBlockProps & {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
};

export function Stepper({
  label,
  description,
  value,
  min,
  max,
  onChange,
  isDisabled,
}: Props) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <LabelBlock label={label} description={description} />
      <IconButton
        icon={Minus}
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={isDisabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="heading"
        align="center"
        aria-live="polite"
        isTabular
        style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  value: {minWidth: spacing.xxl},
}));
