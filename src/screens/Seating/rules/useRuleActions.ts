import type {SeatingRule} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import {assertRuleFits} from '@foyer/domain/seating';
import useLatestCallback from 'use-latest-callback';
import {deleteSeatingRule, saveSeatingRule} from '../../../api/seatingRules';
import {useToast} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useBackend} from '../../../services';

/** Each action shows its own error and resolves to whether it succeeded. */
export function useRuleActions(eventId: string, rules: SeatingRule[]) {
  const backend = useBackend();
  const isOnline = useIsOnline();
  const toast = useToast();

  async function runWrite(write: () => Promise<void>): Promise<boolean> {
    try {
      // Offline, the SDK would keep the write in memory and lose it with the app.
      await (isOnline ? write() : Promise.reject(new RefusalError('offline')));
      return true;
    } catch (error) {
      toast.showError(error);
      return false;
    }
  }

  const saveRule = useLatestCallback((rule: SeatingRule) =>
    runWrite(() => {
      assertRuleFits(rules, rule);
      return saveSeatingRule(backend, eventId, rule);
    }),
  );

  async function deleteRule(rule: SeatingRule): Promise<void> {
    if (await runWrite(() => deleteSeatingRule(backend, eventId, rule.id))) {
      toast.showSuccess('Rule deleted', {
        label: 'Undo',
        onPress: () => saveRule(rule),
      });
    }
  }

  return {saveRule, deleteRule};
}
