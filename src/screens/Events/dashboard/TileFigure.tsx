import CloudOff from 'lucide-react-native/icons/cloud-off';
import {
  createThemedStyles,
  Icon,
  Row,
  Skeleton,
  Text,
  useTheme,
} from '../../../components';
import type {Tile} from './buildTiles';

const OFFLINE_LABEL = 'Offline';

type Props = Pick<Tile, 'figure' | 'caption'> & {isOffline: boolean};

/** What a screen reader says for a `TileFigure`. */
export function describeFigure({figure, caption, isOffline}: Props): string {
  if (figure === null) {
    return isOffline ? OFFLINE_LABEL : 'Loading';
  }
  return caption ? `${figure}, ${caption}` : figure;
}

export function TileFigure({figure, caption, isOffline}: Props) {
  const {sizes, spacing} = useTheme();
  const styles = useStyles();
  if (figure !== null) {
    return (
      <Row align="baseline" canWrap style={styles.row}>
        <Text variant="heading" isTabular>
          {figure}
        </Text>
        {!!caption && (
          <Text variant="caption" colour="textSecondary">
            {caption}
          </Text>
        )}
      </Row>
    );
  }
  return (
    <Row style={styles.row}>
      {isOffline ? (
        <>
          <Icon icon={CloudOff} colour="textSecondary" size={sizes.iconSmall} />
          <Text variant="small" colour="textSecondary">
            {OFFLINE_LABEL}
          </Text>
        </>
      ) : (
        <Skeleton height={spacing.lg} width="50%" />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({typography}) => ({
  row: {minHeight: typography.heading.lineHeight, rowGap: 0, columnGap: 6},
}));
