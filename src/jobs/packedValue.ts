import { mapValues } from 'es-toolkit';

export type TypedArray =
  | Int8Array
  | Uint8Array
  | Int16Array
  | Uint16Array
  | Int32Array
  | Uint32Array
  | Float32Array
  | Float64Array;

/**
 * A value split into JSON text and its typed arrays. Text crosses between runtimes far faster than
 * an object graph does, and the arrays can cross, or be written to files, one at a time.
 */
export interface PackedValue {
  json: string;
  arrays: TypedArray[];
}

type Container = Record<string | number, unknown>;
type KeyPath = (string | number)[];

/** Lists of numbers, points and entities are most of a map, and hold no typed array. */
function isJsonList(value: unknown): boolean {
  if (!Array.isArray(value)) return false;
  const [first] = value;
  return typeof first === 'number' || typeof first?.id === 'number' || isJsonList(first);
}

export function packValue(value: unknown): PackedValue {
  const arrays: TypedArray[] = [];
  const arrayPaths: KeyPath[] = [];

  function extractArrays(item: unknown, parentPath: KeyPath, key: string | number): unknown {
    if (typeof item !== 'object' || item === null || isJsonList(item)) return item;
    const path = [...parentPath, key];
    if (ArrayBuffer.isView(item)) {
      arrays.push(item as TypedArray);
      arrayPaths.push(path);
      return null;
    }
    return Array.isArray(item)
      ? item.map((child, index) => extractArrays(child, path, index))
      : mapValues(item as Container, (child, childKey) => extractArrays(child, path, childKey));
  }

  return { json: JSON.stringify({ value: extractArrays(value, [], 'value'), arrayPaths }), arrays };
}

export function unpackValue<Value>({ json, arrays }: PackedValue): Value {
  const root: { value: Value; arrayPaths: KeyPath[] } = JSON.parse(json);
  root.arrayPaths.forEach((path, arrayIndex) => {
    const parent = path
      .slice(0, -1)
      .reduce<Container>((container, key) => container[key] as Container, root);
    parent[path[path.length - 1]] = arrays[arrayIndex];
  });
  return root.value;
}
