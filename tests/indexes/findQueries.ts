import ts from 'typescript';

const CONSTRAINT_NAMES = ['where', 'orderBy'];
const EQUALITY_OPERATORS = ['==', 'in'];

function getCalleeName(node) {
  if (!ts.isCallExpression(node)) {
    return null;
  }
  const callee = node.expression;
  return ts.isPropertyAccessExpression(callee)
    ? callee.name.text
    : callee.getText();
}

function listNodes(node) {
  return [node, ...node.getChildren().flatMap(listNodes)];
}

/** `a.b().c()` gives the calls of b and c. */
function listChainedCalls(node) {
  if (ts.isCallExpression(node)) {
    return [...listChainedCalls(node.expression), node];
  }
  return ts.isPropertyAccessExpression(node)
    ? listChainedCalls(node.expression)
    : [];
}

function readLiteral(node) {
  if (!ts.isStringLiteral(node)) {
    throw new Error(`Expected a string literal in ${node.parent.getText()}`);
  }
  return node.text;
}

function describeQuery(node, calls) {
  const getArguments = name =>
    calls
      .filter(call => getCalleeName(call) === name)
      .map(call => call.arguments);
  const filters = getArguments('where').map(([field, operator]) => ({
    fieldPath: readLiteral(field),
    isEquality: EQUALITY_OPERATORS.includes(readLiteral(operator)),
  }));
  const orderedFields = getArguments('orderBy').map(([field, direction]) => ({
    fieldPath: readLiteral(field),
    order: direction?.text === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }));
  const getFieldPaths = isEquality =>
    [
      ...new Set(
        filters
          .filter(filter => filter.isEquality === isEquality)
          .map(filter => filter.fieldPath),
      ),
    ].sort();
  // Firestore sorts by the remaining inequality fields alphabetically, in the last explicit direction.
  const implicitFields = getFieldPaths(false)
    .filter(
      fieldPath => !orderedFields.some(field => field.fieldPath === fieldPath),
    )
    .map(fieldPath => ({
      fieldPath,
      order: orderedFields.at(-1)?.order ?? 'ASCENDING',
    }));
  const [, isGroup, groupId, collectionId] =
    /(collectionGroup)\([^']*'(\w+)'|collections\.(\w+)/.exec(node.getText()) ??
    [];

  return {
    // Null when a helper function supplies the collection.
    collectionId: groupId ?? collectionId ?? null,
    queryScope: isGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
    equalityFieldPaths: getFieldPaths(true),
    sortFields: [...orderedFields, ...implicitFields],
  };
}

/**
 * Finds the Firestore queries in one source file: a method chain of the Admin
 * SDK, or a call whose arguments are constraints of the web SDK, given inline
 * or as constants. A query must be built in one expression to be seen whole.
 */
export function findQueries(filePath, text) {
  const file = ts.createSourceFile(
    filePath,
    text,
    ts.ScriptTarget.Latest,
    true,
  );
  const nodes = listNodes(file);
  // Order by document ID alone needs no declared index, in any scope.
  const isConstraint = node =>
    CONSTRAINT_NAMES.includes(getCalleeName(node)) &&
    !/^(FieldPath\.)?documentId\(\)$/.test(
      node.arguments.map(argument => argument.getText()).join(),
    );
  const constants = new Map(
    nodes
      .filter(node => ts.isVariableDeclaration(node) && node.initializer)
      .map(node => [node.name.getText(), node.initializer]),
  );

  return nodes.filter(ts.isCallExpression).flatMap(node => {
    const isChainEnd = !(
      ts.isPropertyAccessExpression(node.parent) &&
      ts.isCallExpression(node.parent.parent)
    );
    const methodConstraints = (isChainEnd ? listChainedCalls(node) : []).filter(
      call => isConstraint(call) && !ts.isIdentifier(call.expression),
    );
    const argumentConstraints = node.arguments
      .map(argument => constants.get(argument.getText()) ?? argument)
      .filter(
        argument =>
          isConstraint(argument) && ts.isIdentifier(argument.expression),
      );
    const calls = [...methodConstraints, ...argumentConstraints];
    const {line} = file.getLineAndCharacterOfPosition(node.getStart());
    return calls.length > 0
      ? [{location: `${filePath}:${line + 1}`, ...describeQuery(node, calls)}]
      : [];
  });
}
