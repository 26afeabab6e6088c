import {buildCalendarFile} from '@foyer/domain/calendar';
import type {PublicEvent} from '@foyer/domain/guestView';
import type {Response} from 'express';
import type {Config} from '../services';

export function sendCalendarFile(
  response: Response,
  {publicBaseUrl}: Config,
  event: PublicEvent,
): void {
  const {fileName, content} = buildCalendarFile(event, publicBaseUrl);
  response.attachment(fileName).send(content);
}
