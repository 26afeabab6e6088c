import {collections, paths} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import type {DocumentData, Firestore} from 'firebase-admin/firestore';
import {readCollection, readEvent} from '../documents';
import {readBanner, replaceBanner} from '../files/banners';
import {deriveId} from '../identifiers';
import type {Services} from '../services';
import {insertEvent} from './insertEvent';

/** Returns the categories and the floor plan of `sourceId`, without guests, keyed by their paths under `eventId`. */
async function copyChildDocuments(
  firestore: Firestore,
  sourceId: string,
  eventId: string,
): Promise<Map<string, DocumentData>> {
  const [categories, tables, landmarks] = await Promise.all([
    readCollection(firestore, collections.categories(sourceId)),
    readCollection(firestore, collections.tables(sourceId)),
    readCollection(firestore, collections.landmarks(sourceId)),
  ]);
  const copies = new Map<string, DocumentData>();
  categories.forEach(category =>
    copies.set(paths.category(eventId, category.id), {...category, eventId}),
  );
  landmarks.forEach(landmark =>
    copies.set(paths.landmark(eventId, landmark.id), {...landmark, eventId}),
  );
  tables.forEach(table =>
    copies.set(paths.table(eventId, table.id), {
      ...table,
      eventId,
      seats: table.seats.map(() => null),
    }),
  );
  return copies;
}

export async function duplicateEvent(
  input: ParsedInput<'duplicateEvent'>,
  services: Services,
) {
  const source = await readEvent(services.firestore, input.eventId);
  const eventId = deriveId(source.hostId, input);
  // Read before the insert, so that a file store outage creates no copy without its banner.
  const banner =
    source.bannerKey === null
      ? null
      : await readBanner(services, source.bannerKey);

  const copy = await insertEvent(
    services,
    {
      ...source,
      id: eventId,
      title: input.title,
      startAt: input.startAt,
      endAt: input.startAt + (source.endAt - source.startAt),
      questions: source.questions.filter(question => !question.isArchived),
      publishedAt: null,
    },
    await copyChildDocuments(services.firestore, source.id, eventId),
  );
  if (banner !== null && copy.bannerKey === null) {
    await replaceBanner(services, eventId, banner);
  }
  return {eventId, slug: copy.slug};
}
