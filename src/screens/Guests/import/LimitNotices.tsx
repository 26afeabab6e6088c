import type {SkippedRow} from '@foyer/domain/csv';
import {formatCount} from '@foyer/domain/model';
import {getRefusalMessage} from '@foyer/domain/refusals';
import {Notice, UpgradeNotice} from '../../../components';
import {usePlanUsage} from '../../../hooks/usePlanUsage';

export function LimitNotices({
  skippedRows,
}: {
  skippedRows: readonly Pick<SkippedRow, 'limit'>[];
}) {
  const plan = usePlanUsage();
  const overCapacityCount = skippedRows.filter(
    ({limit}) => limit === 'event_full',
  ).length;
  const isOverPlan = skippedRows.some(
    ({limit}) => limit === 'guest_limit_reached',
  );
  return (
    <>
      {isOverPlan && plan && (
        <UpgradeNotice
          message={getRefusalMessage('guest_limit_reached', {
            guestLimit: plan.guestLimitPerEvent,
          })}
        />
      )}
      {overCapacityCount > 0 && (
        <Notice
          title="Event is full"
          message={`There’s no room for ${formatCount(overCapacityCount, 'row')}. Raise the capacity and import the file again; nobody is added twice.`}
        />
      )}
    </>
  );
}
