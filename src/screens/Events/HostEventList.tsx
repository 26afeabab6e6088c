import {isEventEnded} from '@foyer/domain/events';
import type {Event} from '@foyer/domain/model';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {FlatList} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Button,
  createThemedStyles,
  EmptyState,
  OfflineNotice,
  SegmentedControl,
  Stack,
  useTheme,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {EmailVerificationNotice} from '../Account/EmailVerificationNotice';
import {HostEventCard} from './HostEventCard';

const PERIOD_OPTIONS = [
  {value: 'upcoming', label: 'Upcoming'},
  {value: 'past', label: 'Past'},
] as const;

const EMPTY_TEXTS = {
  upcoming: {
    title: 'Nothing coming up',
    message: 'Start a new event, or duplicate a past one from its menu.',
  },
  past: {
    title: 'No past events',
    message: 'Ended events will be kept here.',
  },
};

type Props = {
  /** Sorted by start time. */
  events: Event[];
  now: number;
  onCreate: () => void;
};

export function HostEventList({events, now, onCreate}: Props) {
  const {sizes, spacing} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<'upcoming' | 'past'>('upcoming');
  const visibleEvents =
    period === 'past'
      ? events.filter(event => isEventEnded(event, now)).reverse()
      : events.filter(event => !isEventEnded(event, now));

  return (
    <>
      <FlatList
        data={visibleEvents}
        keyExtractor={event => event.id}
        renderItem={({item}) => <HostEventCard event={item} now={now} />}
        // Each mounted card holds a listener and count queries.
        initialNumToRender={4}
        windowSize={3}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          styles.list,
          {paddingBottom: insets.bottom + sizes.button + spacing.xxl},
        ]}
        ListHeaderComponent={
          <Stack>
            {isOnline ? (
              <EmailVerificationNotice />
            ) : (
              <OfflineNotice message="You’re offline. Check-in still works." />
            )}
            <SegmentedControl
              options={PERIOD_OPTIONS}
              value={period}
              onChange={setPeriod}
            />
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState illustration="door" {...EMPTY_TEXTS[period]} />
        }
      />
      <Button
        label="New event"
        icon={Plus}
        onPress={onCreate}
        style={[styles.createButton, {bottom: insets.bottom + spacing.lg}]}
      />
    </>
  );
}

const useStyles = createThemedStyles(({radii, shadows, sizes, spacing}) => ({
  list: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  createButton: {
    position: 'absolute',
    right: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
}));
