import {paths, type User} from '@foyer/domain/model';
import {doc, updateDoc} from 'firebase/firestore';
import type {Backend} from './backend';
import {awaitRequest} from './requests';

export type NotificationSettings = Pick<
  User,
  'pushEnabled' | 'registrationAlertsEnabled' | 'messageEmailsEnabled'
>;

export function updateProfile(
  {firestore}: Backend,
  userId: string,
  fields: Partial<Pick<User, 'name' | 'phone'> & NotificationSettings>,
): Promise<void> {
  return awaitRequest(updateDoc(doc(firestore, paths.user(userId)), fields));
}
