import {Switch} from 'react-native';
import {createThemedStyles, useTheme} from '../theme';
import {LabelBlock, type LabelBlockProps} from './LabelBlock';
import {Row} from './Stack';

type Props = LabelBlockProps & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: Props) {
  const {colours, spacing} = useTheme();
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <LabelBlock label={label} description={description} />
      <Switch
        aria-label={label}
        value={value}
        disabled={isDisabled}
        hitSlop={spacing.md}
        onValueChange={onChange}
        thumbColor={colours.onDark}
        trackColor={{false: colours.inputBorder, true: colours.brand}}
        ios_backgroundColor={colours.inputBorder}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({sizes}) => ({
  row: {minHeight: sizes.touchTarget},
}));
