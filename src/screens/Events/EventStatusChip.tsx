import type {EventStatus} from '@foyer/domain/events';
import {Chip} from '../../components';

const CHIP_PROPS = {
  draft: {label: 'Draft', tone: 'neutral'},
  published: {label: 'Published', tone: 'info'},
  live: {label: 'Live', tone: 'success', hasDot: true},
  ended: {label: 'Ended', tone: 'neutral'},
} as const;

export function EventStatusChip({status}: {status: EventStatus}) {
  return <Chip {...CHIP_PROPS[status]} />;
}
