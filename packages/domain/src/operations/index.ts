import type {z} from 'zod';
import {accountOperations} from '../accounts/operations';
import {admissionOperations} from '../admission/operations';
import {categoryOperations} from '../categories/operations';
import {attendanceOperations} from '../checkIn/operations';
import {eventOperations} from '../events/operations';
import {exportOperations} from '../export/operations';
import {fileOperations} from '../files/operations';
import {guestViewOperations} from '../guestView/operations';
import {messageOperations} from '../messages/operations';
import {printOperations} from '../print/operations';
import {seatingOperations} from '../seating/operations';

export const operations = {
  ...accountOperations,
  ...admissionOperations,
  ...attendanceOperations,
  ...categoryOperations,
  ...eventOperations,
  ...exportOperations,
  ...fileOperations,
  ...guestViewOperations,
  ...messageOperations,
  ...printOperations,
  ...seatingOperations,
};

type Operations = typeof operations;

export type OperationName = keyof Operations;
/** What a caller sends. */
export type OperationInput<Name extends OperationName> = z.input<
  Operations[Name]['input']
>;
/** What a handler receives, after parsing. */
export type ParsedInput<Name extends OperationName> = z.output<
  Operations[Name]['input']
>;
export type OperationOutput<Name extends OperationName> = z.output<
  Operations[Name]['output']
>;

export type {Access, OperationContract, OperationContracts} from './contract';

export {
  accountOperations,
  admissionOperations,
  attendanceOperations,
  categoryOperations,
  eventOperations,
  exportOperations,
  fileOperations,
  guestViewOperations,
  messageOperations,
  printOperations,
  seatingOperations,
};
