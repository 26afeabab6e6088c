import {CATEGORY_COLOURS} from '@foyer/domain/model';
import Check from 'lucide-react-native/icons/check';
import {
  createThemedStyles,
  Field,
  Icon,
  Row,
  Touchable,
} from '../../../components';

// In the order of CATEGORY_COLOURS.
const COLOUR_NAMES = [
  'Purple',
  'Teal',
  'Blue',
  'Pink',
  'Green',
  'Amber',
  'Indigo',
  'Red',
  'Olive',
  'Slate',
];
const COLOUR_ROWS = [CATEGORY_COLOURS.slice(0, 5), CATEGORY_COLOURS.slice(5)];

export function ColourPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (colour: string) => void;
}) {
  const styles = useStyles();
  return (
    <Field label="Colour">
      {COLOUR_ROWS.map(colours => (
        <Row key={colours[0]} gap="sm">
          {colours.map(colour => (
            <Touchable
              key={colour}
              role="radio"
              aria-label={COLOUR_NAMES[CATEGORY_COLOURS.indexOf(colour)]}
              aria-checked={colour === value}
              onPress={() => onChange(colour)}
              style={[styles.swatch, {backgroundColor: colour}]}>
              {colour === value && <Icon icon={Check} colour="onDark" />}
            </Touchable>
          ))}
        </Row>
      ))}
    </Field>
  );
}

const useStyles = createThemedStyles(({radii, sizes}) => ({
  swatch: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
}));
