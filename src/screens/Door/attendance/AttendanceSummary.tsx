import {
  getAttendancePercentage,
  type Attendance,
  type CategoryAttendance,
} from '@foyer/domain/checkIn';
import {formatCount} from '@foyer/domain/model';
import {
  Card,
  Divider,
  ProgressBar,
  Row,
  Stack,
  Text,
  useTheme,
} from '../../../components';
import {AttendanceRing} from './AttendanceRing';

function Statistic({
  value,
  caption,
  variant,
}: {
  value: string;
  caption: string;
  variant: 'title' | 'subheading';
}) {
  return (
    <Stack accessible gap="none">
      <Text variant={variant} isTabular>
        {value}
      </Text>
      <Text variant="small" colour="textSecondary">
        {caption}
      </Text>
    </Stack>
  );
}

function CategoryBar({
  category,
  checkedInTicketCount,
  ticketCount,
}: CategoryAttendance) {
  const {colours} = useTheme();
  const name = category?.name ?? 'Uncategorised';
  return (
    <Stack gap="xs">
      <Row>
        <Stack isFlexible>
          <Text variant="label">{name}</Text>
        </Stack>
        <Text
          variant="small"
          colour="textSecondary"
          isTabular>{`${checkedInTicketCount} of ${ticketCount}`}</Text>
      </Row>
      <ProgressBar
        label={name}
        progress={checkedInTicketCount / ticketCount}
        colour={category?.colour ?? colours.inputBorder}
      />
    </Stack>
  );
}

export function AttendanceSummary({attendance}: {attendance: Attendance}) {
  const {
    checkedInTicketCount,
    ticketCount,
    arrivedHeadcount,
    expectedHeadcount,
    ticketlessHeadcount,
    categories,
  } = attendance;

  return (
    <>
      <Card>
        <Row gap="gutter">
          <AttendanceRing percentage={getAttendancePercentage(attendance)} />
          <Stack gap="sm" isFlexible>
            <Statistic
              variant="title"
              value={`${checkedInTicketCount} of ${ticketCount}`}
              caption="guests checked in"
            />
            <Statistic
              variant="subheading"
              value={`${arrivedHeadcount} of ${expectedHeadcount}`}
              caption="people, with parties"
            />
          </Stack>
        </Row>
        {ticketlessHeadcount > 0 && (
          <>
            <Divider />
            <Text variant="small" colour="textSecondary">
              {`Also in without a ticket: ${formatCount(ticketlessHeadcount, 'person', 'people')}`}
            </Text>
          </>
        )}
      </Card>
      {categories.length > 0 && (
        <Card>
          {categories.map(counts => (
            <CategoryBar key={counts.category?.id ?? ''} {...counts} />
          ))}
        </Card>
      )}
    </>
  );
}
