import {formatPartyName, type Guest} from '@foyer/domain/model';
import {memo} from 'react';
import {View} from 'react-native';
import {
  Avatar,
  createThemedStyles,
  IconButton,
  ListRow,
  Row,
  useIsCompact,
  useIsLargeText,
} from '../../../components';
import {useContactActions} from './useContactActions';

/** A third button would leave no room for the name. `NotArrivedSheet` lists every action. */
const MAX_BUTTON_COUNT = 2;

type Props = {
  guest: Guest;
  subtitle: string | null;
  colour: string | undefined;
  onPress: (guest: Guest) => void;
};

export const NotArrivedRow = memo(function NotArrivedRowContent({
  guest,
  subtitle,
  colour,
  onPress,
}: Props) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const contactActions = useContactActions(guest).slice(0, MAX_BUTTON_COUNT);
  return (
    <View style={styles.row}>
      <ListRow
        title={formatPartyName(guest)}
        subtitle={subtitle}
        leading={!isCompact && <Avatar name={guest.name} colour={colour} />}
        onPress={() => onPress(guest)}
        actions={
          !isLargeText && (
            <Row gap="sm" style={styles.actions}>
              {contactActions.map(action => (
                <IconButton
                  key={action.label}
                  icon={action.icon}
                  label={`${action.label} ${guest.name}`}
                  onPress={action.onPress}
                />
              ))}
            </Row>
          )
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles(({spacing}) => ({
  row: {paddingBottom: spacing.sm},
  actions: {marginRight: -spacing.xs},
}));
