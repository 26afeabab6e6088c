import {getHeadcount} from '@foyer/domain/admission';
import type {ImportTarget} from '@foyer/domain/csv';
import {collections, paths} from '@foyer/domain/model';
import {useMemo} from 'react';
import {
  combineResources,
  getResourceData,
  type Resource,
} from '../../../hooks/resource';
import {useProfile} from '../../../hooks/useSession';
import {useCollection, useDocument} from '../../../hooks/useSubscription';
import {useGuestData} from '../useGuestData';

/** What the preview checks a file against. The data keeps its identity until one of its sources changes. */
export function useImportTarget(eventId: string): Resource<ImportTarget> {
  const profile = useProfile();
  const resource = combineResources({
    guestData: useGuestData(eventId),
    waitlist: useCollection(collections.waitlist(eventId)),
    plan: useDocument(profile && paths.plan(profile.id)),
  });
  const {guestData, waitlist, plan} = getResourceData(resource) ?? {};
  const {guests, categories} = guestData?.roster ?? {};
  const capacity = guestData?.event.capacity ?? null;

  const target = useMemo(() => {
    if (!guests || !categories || !waitlist || !plan) {
      return null;
    }
    const headcount = guests.reduce(
      (sum, guest) => sum + getHeadcount(guest),
      0,
    );
    const occupancy = {
      capacity,
      headcount,
      guestLimit: plan.guestLimitPerEvent,
      guestCount: guests.length,
    };
    return {guests, waitlist, categories, occupancy};
  }, [guests, categories, waitlist, plan, capacity]);

  if (resource.status !== 'ready') {
    return resource;
  }
  return target ? {status: 'ready', data: target} : {status: 'loading'};
}
