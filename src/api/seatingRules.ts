import {paths, type SeatingRule} from '@foyer/domain/model';
import {deleteDoc, doc, setDoc} from 'firebase/firestore';
import type {Backend} from './backend';
import {awaitRequest} from './requests';

export function saveSeatingRule(
  {firestore}: Backend,
  eventId: string,
  rule: SeatingRule,
): Promise<void> {
  return awaitRequest(
    setDoc(doc(firestore, paths.seatingRule(eventId, rule.id)), rule),
  );
}

export function deleteSeatingRule(
  {firestore}: Backend,
  eventId: string,
  ruleId: string,
): Promise<void> {
  return awaitRequest(
    deleteDoc(doc(firestore, paths.seatingRule(eventId, ruleId))),
  );
}
