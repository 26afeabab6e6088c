import {getEventStatus, getLockTime} from '@foyer/domain/events';
import type {Event} from '@foyer/domain/model';
import {formatDateTime, formatShortTimestamp} from '@foyer/domain/time';
import type {LucideIcon} from 'lucide-react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Lock from 'lucide-react-native/icons/lock';
import {Icon, Row, Stack, Text, useTheme} from '../../../components';
import {useOfflineReadiness} from '../../../hooks/useOfflineReadiness';

function StatusLine({
  icon,
  text,
  isPositive,
}: {
  icon: LucideIcon;
  text: string;
  isPositive?: boolean;
}) {
  const {sizes} = useTheme();
  return (
    <Row gap="sm">
      <Icon
        icon={icon}
        colour={isPositive ? 'successText' : 'textSecondary'}
        size={sizes.iconSmall}
      />
      <Stack isFlexible>
        <Text variant="caption" colour="textSecondary">
          {text}
        </Text>
      </Stack>
    </Row>
  );
}

/** Whether check-in works offline on this phone, and when a live event locks. */
export function StatusLines({event, now}: {event: Event; now: number}) {
  const readiness = useOfflineReadiness(event.id);
  return (
    <Stack gap="sm">
      {readiness ? (
        <StatusLine
          icon={CloudCheck}
          isPositive
          text={`Ready offline, updated ${formatShortTimestamp(readiness.updatedAt, event.timeZone, now)}`}
        />
      ) : (
        <StatusLine
          icon={CloudDownload}
          text="Open Check-in once to make it work offline"
        />
      )}
      {getEventStatus(event, now) === 'live' && (
        <StatusLine
          icon={Lock}
          text={`Becomes read-only on ${formatDateTime(getLockTime(event), event.timeZone)}`}
        />
      )}
    </Stack>
  );
}
