import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useWindowDimensions} from 'react-native';
import {
  Card,
  createThemedStyles,
  Icon,
  Row,
  Text,
  useIsCompact,
  useTheme,
} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import type {Tile} from './buildTiles';
import {describeFigure, TileFigure} from './TileFigure';

/** A window width at 100% text size. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 300;

type Props = {eventId: string; tiles: Tile[]; isOffline: boolean};

export function TileGrid({eventId, tiles, isOffline}: Props) {
  const {sizes} = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {width, fontScale} = useWindowDimensions();
  const isSingleColumn = width / fontScale < MIN_WIDTH_FOR_TWO_COLUMNS;
  const isCompact = useIsCompact();
  return (
    <Row align="stretch" canWrap>
      {tiles.map(({label, icon, route, figure, caption, isHighlighted}) => (
        <Card
          key={label}
          tone={isHighlighted ? 'brand' : undefined}
          accessibilityLabel={`${label}, ${describeFigure({figure, caption, isOffline})}`}
          onPress={() => navigation.navigate(route, {eventId})}
          style={[styles.tile, isSingleColumn && styles.wideTile]}>
          <Row gap="sm">
            <Icon icon={icon} colour="brandText" />
            <Text variant="label" style={styles.label}>
              {label}
            </Text>
            {(!isCompact || isSingleColumn) && (
              <Icon
                icon={ChevronRight}
                colour="textSecondary"
                size={sizes.iconSmall}
              />
            )}
          </Row>
          <TileFigure figure={figure} caption={caption} isOffline={isOffline} />
        </Card>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  tile: {flexGrow: 1, flexBasis: '40%', gap: spacing.xs, padding: spacing.md},
  wideTile: {flexBasis: '100%'},
  label: {flex: 1},
}));
