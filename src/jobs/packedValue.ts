import { chunk, mapValues } from 'es-toolkit';

export type TypedArray =
  | Int8Array
  | Uint8Array
  | Int16Array
  | Uint16Array
  | Int32Array
  | Uint32Array
  | Float32Array
  | Float64Array;

/** A typed array, a long text, or consecutive items of a long list. */
export type Attachment = TypedArray | string | unknown[];

/** An attachment as it crosses between runtimes, where text is far faster than an object graph. */
export type EncodedAttachment = TypedArray | string | { itemsJson: string };

/**
 * A value split into short JSON text and its large contents. These cross between runtimes one at a
 * time, which bounds both the memory of the copies and the duration of a task.
 */
export interface PackedValue {
  json: string;
  attachments: Attachment[];
}

/** This many rivers, the largest entities, take Hermes about 15 ms to encode or decode. */
const MAX_ITEM_COUNT = 500;
/** A longer text is attached, which saves escaping it and parsing it again. */
const MAX_TEXT_LENGTH = 100_000;

type Container = Record<string | number, unknown>;
type KeyPath = (string | number)[];

export function isTypedArray(value: unknown): value is TypedArray {
  return ArrayBuffer.isView(value);
}

/** Lists of numbers, points and entities are most of a map, and hold no typed array. */
function isJsonList(value: unknown): boolean {
  if (!Array.isArray(value)) return false;
  const first = value[0];
  return typeof first === 'number' || typeof first?.id === 'number' || isJsonList(first);
}

export function packValue(value: unknown): PackedValue {
  const attachments: Attachment[] = [];
  const attachmentPaths: KeyPath[] = [];

  function addAttachment(attachment: Attachment, path: KeyPath): null {
    attachments.push(attachment);
    attachmentPaths.push(path);
    return null;
  }

  function packItem(item: unknown, path: KeyPath): unknown {
    const isLongText = typeof item === 'string' && item.length > MAX_TEXT_LENGTH;
    if (isLongText || isTypedArray(item)) return addAttachment(item, path);
    if (typeof item !== 'object' || item === null) return item;
    if (!Array.isArray(item))
      return mapValues(item as Container, (child, key) => packItem(child, path.concat(key)));
    if (!isJsonList(item)) return item.map((child, index) => packItem(child, path.concat(index)));
    if (item.length <= MAX_ITEM_COUNT) return item;
    chunk(item, MAX_ITEM_COUNT).forEach((items) => addAttachment(items, path));
    return [];
  }

  const json = JSON.stringify({ value: packItem(value, ['value']), attachmentPaths });
  return { json, attachments };
}

export function unpackValue<Value>({ json, attachments }: PackedValue): Value {
  const root: { value: Value; attachmentPaths: KeyPath[] } = JSON.parse(json);
  root.attachmentPaths.forEach((path, index) => {
    const parent = path
      .slice(0, -1)
      .reduce<Container>((container, key) => container[key] as Container, root);
    const key = path[path.length - 1];
    const earlierItems = parent[key];
    parent[key] = Array.isArray(earlierItems)
      ? earlierItems.concat(attachments[index])
      : attachments[index];
  });
  return root.value;
}

export function encodeAttachment(attachment: Attachment): EncodedAttachment {
  return Array.isArray(attachment) ? { itemsJson: JSON.stringify(attachment) } : attachment;
}

export function decodeAttachment(encoded: EncodedAttachment): Attachment {
  return typeof encoded === 'string' || isTypedArray(encoded)
    ? encoded
    : JSON.parse(encoded.itemsJson);
}

/** Only a typed array is mutable, so nothing else needs copying. */
export function copyAttachment(encoded: EncodedAttachment): EncodedAttachment {
  return isTypedArray(encoded) ? encoded.slice() : encoded;
}
