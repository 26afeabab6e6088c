import {getErrorMessage, isRefusal} from '@foyer/domain/refusals';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {Resource} from '../hooks/resource';
import {EmptyState} from './EmptyState';
import {SkeletonList} from './Skeleton';

type Props<Data> = {
  resource: Resource<Data>;
  /** Defaults to placeholder rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

function NotFoundState({error}: {error: unknown}) {
  const navigation = useNavigation();
  // The screens below this one belong to the same deleted event.
  const backAction = isRefusal(error, 'event_not_found')
    ? StackActions.popToTop()
    : StackActions.pop();
  return (
    <EmptyState
      illustration="search"
      title="No longer available"
      message={getErrorMessage(error)}
      action={{
        label: 'Go back',
        onPress: () => navigation.dispatch(backAction),
      }}
    />
  );
}

/** Renders `children` for a ready resource, and the standard view for every other status. */
export function ResourceView<Data>({
  resource,
  skeleton = <SkeletonList />,
  children,
}: Props<Data>) {
  switch (resource.status) {
    case 'loading':
      return skeleton;
    case 'offline':
      return (
        <EmptyState
          illustration="offline"
          title="You’re offline"
          message="This will load as soon as you’re back online."
        />
      );
    case 'error':
      if (
        isRefusal(
          resource.error,
          'event_not_found',
          'guest_not_found',
          'file_not_found',
        )
      ) {
        return <NotFoundState error={resource.error} />;
      }
      return (
        <EmptyState
          illustration="error"
          title="This didn’t load"
          message={getErrorMessage(resource.error)}
          action={{label: 'Try again', onPress: resource.retry}}
        />
      );
    case 'ready':
      return children(resource.data);
  }
}
