import {collections} from '@foyer/domain/model';
import {canBeSeated} from '@foyer/domain/seating';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {
  Button,
  EmptyState,
  OfflineNotice,
  ReadOnlyNotice,
  ResourceView,
  Screen,
} from '../../../components';
import {combineResources, getResourceData} from '../../../hooks/resource';
import {useIsEventReadOnly} from '../../../hooks/useEvent';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useRoster} from '../../../hooks/useRoster';
import {useCollection} from '../../../hooks/useSubscription';
import type {ScreenProps} from '../../../navigation/routes';
import {createGuestColourLookup, filterActiveRules} from '../useSeatingData';
import {AddRuleSheet} from './AddRuleSheet';
import {RuleList} from './RuleList';
import {useRuleActions} from './useRuleActions';

export function SeatingRulesScreen({route}: ScreenProps<'SeatingRules'>) {
  const {eventId} = route.params;
  const isReadOnly = useIsEventReadOnly(eventId);
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
  const resource = combineResources({
    roster: useRoster(eventId),
    rules: useCollection(collections.seatingRules(eventId)),
  });
  const data = getResourceData(resource);
  const rules = data ? filterActiveRules(data.rules, data.roster) : [];
  const {saveRule, deleteRule} = useRuleActions(eventId, rules);
  const addAction = isReadOnly
    ? undefined
    : {label: 'Add a rule', icon: Plus, onPress: () => setIsAdding(true)};

  return (
    <Screen
      layout="fixed"
      title="Seating rules"
      footer={addAction && rules.length > 0 && <Button {...addAction} />}>
      {isReadOnly && <ReadOnlyNotice />}
      {!isOnline && data && <OfflineNotice />}
      <ResourceView resource={resource}>
        {({roster}) =>
          rules.length > 0 ? (
            <RuleList
              rules={rules}
              roster={roster}
              onDelete={isReadOnly ? undefined : deleteRule}
            />
          ) : (
            <EmptyState
              illustration="seating"
              title="No rules yet"
              message="Say who should share a table and who shouldn’t. A party always sits together."
              action={addAction}
            />
          )
        }
      </ResourceView>
      {isAdding && data && (
        <AddRuleSheet
          guests={data.roster.guests.filter(canBeSeated)}
          getGuestColour={createGuestColourLookup(data.roster.categories)}
          onSave={saveRule}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
