import {fieldOverrides, indexes} from '../../firestore.indexes.json';
import {readSourceFiles} from '../support/readSourceFiles';
import {findQueries} from './findQueries';

const queries = ['src', 'functions/src']
  .flatMap(readSourceFiles)
  .filter(({text}) => /\b(where|orderBy)\(/.test(text))
  .flatMap(({filePath, text}) => findQueries(filePath, text));

const declaredIndexes = [
  ...indexes,
  ...fieldOverrides.flatMap(
    ({collectionGroup, fieldPath, indexes: overrides}) =>
      overrides.map(({order, queryScope}) => ({
        collectionGroup,
        queryScope,
        fields: [{fieldPath, order}],
      })),
  ),
];

/** These have no automatic indexes. */
const exemptCollectionIds = fieldOverrides
  .filter(({fieldPath}) => fieldPath === '*')
  .map(({collectionGroup}) => collectionGroup);

/** Automatic single-field indexes have collection scope, and can be merged for equality filters only. */
function needsDeclaredIndex({
  collectionId,
  queryScope,
  equalityFieldPaths,
  sortFields,
}) {
  return (
    queryScope === 'COLLECTION_GROUP' ||
    exemptCollectionIds.includes(collectionId) ||
    (sortFields.length > 0 && equalityFieldPaths.length + sortFields.length > 1)
  );
}

function isServedBy({collectionGroup, queryScope, fields}, query) {
  const equalityCount = query.equalityFieldPaths.length;
  const leadingFieldPaths = fields
    .slice(0, equalityCount)
    .map(field => field.fieldPath);
  return (
    (query.collectionId ?? collectionGroup) === collectionGroup &&
    query.queryScope === queryScope &&
    leadingFieldPaths.sort().join() === query.equalityFieldPaths.join() &&
    JSON.stringify(fields.slice(equalityCount)) ===
      JSON.stringify(query.sortFields)
  );
}

it('declares an index for every query that needs one', () => {
  const unservedQueries = queries.filter(
    query =>
      needsDeclaredIndex(query) &&
      !declaredIndexes.some(index => isServedBy(index, query)),
  );

  expect(unservedQueries).toEqual([]);
});

it('declares no index that no query uses', () => {
  const unusedIndexes = declaredIndexes.filter(
    index => !queries.some(query => isServedBy(index, query)),
  );

  expect(unusedIndexes).toEqual([]);
});

it.each([
  [
    'an Admin SDK chain',
    `db.collection(collections.guests(id)).where('a', '==', 1).where('b', '>', 2).get()`,
  ],
  [
    'web SDK constraints',
    `const B = where('b', '>', 2); query(collection(db, collections.guests(id)), where('a', '==', 1), B)`,
  ],
])('reads the fields of %s', (_name, text) => {
  expect(findQueries('sample.ts', text)).toEqual([
    {
      location: 'sample.ts:1',
      collectionId: 'guests',
      queryScope: 'COLLECTION',
      equalityFieldPaths: ['a'],
      sortFields: [{fieldPath: 'b', order: 'ASCENDING'}],
    },
  ]);
});
