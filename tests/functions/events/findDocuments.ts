async function searchDocument(reference, text) {
  const data = (await reference.get()).data();
  const isMatch =
    data && `${reference.path} ${JSON.stringify(data)}`.includes(text);
  return [
    ...(isMatch ? [reference.path] : []),
    ...(await findDocumentsContaining(reference, text)),
  ];
}

/** Returns the path of every document under `parent` whose path or data contains `text`. */
export async function findDocumentsContaining(parent, text) {
  const collections = await parent.listCollections();
  // listDocuments includes missing parents that still have subcollections.
  const references = await Promise.all(
    collections.map(collection => collection.listDocuments()),
  );
  return (
    await Promise.all(
      references.flat().map(reference => searchDocument(reference, text)),
    )
  ).flat();
}
