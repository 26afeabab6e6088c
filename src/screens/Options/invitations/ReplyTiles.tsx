import type {Guest, ReplyStatus} from '@foyer/domain/model';
import {
  createThemedStyles,
  Row,
  Text,
  Touchable,
  useTheme,
} from '../../../components';

const TILES = [
  {status: 'noReply', label: 'No reply', tone: 'brand'},
  {status: 'coming', label: 'Coming', tone: 'success'},
  {status: 'notComing', label: 'Not coming', tone: 'danger'},
] as const;

type Props = {
  guests: readonly Guest[];
  value: ReplyStatus;
  onChange: (value: ReplyStatus) => void;
};

/** The number of guests with each reply. Pressing a tile filters the list. */
export function ReplyTiles({guests, value, onChange}: Props) {
  const {tones} = useTheme();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Replies" gap="sm" align="stretch">
      {TILES.map(({status, label, tone}) => {
        const count = guests.filter(
          ({replyStatus}) => replyStatus === status,
        ).length;
        const {text, tint} = tones[tone];
        const isSelected = status === value;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-label={`${label}: ${count}`}
            aria-checked={isSelected}
            onPress={() => onChange(status)}
            style={[
              styles.tile,
              isSelected && {borderColor: text, backgroundColor: tint},
            ]}>
            <Text variant="title" isTabular style={{color: text}}>
              {count.toLocaleString('en-GB')}
            </Text>
            <Text
              variant="captionStrong"
              align="center"
              maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({colours, radii, spacing}) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
  },
}));
