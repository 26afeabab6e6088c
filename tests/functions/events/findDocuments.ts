/** Returns the path of every document whose path or data contains `text`. */
export async function findDocumentsContaining(parent, text) {
  const matchingPaths = [];
  for (const collection of await parent.listCollections()) {
    // listDocuments includes missing parents that still have subcollections.
    for (const reference of await collection.listDocuments()) {
      const data = (await reference.get()).data();
      if (data && `${reference.path} ${JSON.stringify(data)}`.includes(text)) {
        matchingPaths.push(reference.path);
      }
      matchingPaths.push(...(await findDocumentsContaining(reference, text)));
    }
  }
  return matchingPaths;
}
