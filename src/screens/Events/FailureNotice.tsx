import {getErrorMessage, isRefusal} from '@foyer/domain/refusals';
import {Notice, UpgradeNotice} from '../../components';

/** A failed event operation; the plan's limit shows as the upgrade notice. */
export function FailureNotice({error}: {error: unknown}) {
  const message = getErrorMessage(error);
  return isRefusal(error, 'event_limit_reached') ? (
    <UpgradeNotice message={message} />
  ) : (
    <Notice tone="danger" message={message} />
  );
}
