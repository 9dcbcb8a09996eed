import * as fc from 'fast-check';

/** Lists the key path of `value` and of every value nested in it. */
function listPaths(value) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    [],
    ...children.flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path])),
  ];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], remainingPath, replacement);
  return copy;
}

/** JSON text of `content` in which one value, possibly the root, is replaced with arbitrary JSON. */
export function createCorruptionArbitrary(content) {
  return fc
    .tuple(fc.constantFrom(...listPaths(content)), fc.jsonValue())
    .map(([path, replacement]) => JSON.stringify(replaceAtPath(content, path, replacement)));
}

/** Returns "parsed", or the name of the error that `parseText` throws. */
export function getParseOutcome(parseText) {
  try {
    parseText();
    return 'parsed';
  } catch (error) {
    return error.name;
  }
}
