import type { GameIndexes, ItemAmount, Machine, Recipe } from "./types";

export function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  const recordsById = new Map<string, T>();
  records.forEach((record) => recordsById.set(record.id, record));
  return recordsById;
}

export function appendValue<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Groups recipes, or anything else that has outputs, by each item that they output. */
export function indexByOutput<T extends { outputs: readonly ItemAmount[] }>(producers: readonly T[]): Map<string, T[]> {
  const producersByItemId = new Map<string, T[]>();
  producers.forEach((producer) => {
    for (const { itemId } of producer.outputs) appendValue(producersByItemId, itemId, producer);
  });
  return producersByItemId;
}

export function createGameIndexes(recipes: readonly Recipe[], machines: readonly Machine[]): GameIndexes {
  const extractorsByResourceId = new Map<string, Machine[]>();
  for (const machine of machines) {
    if (machine.kind !== "extractor") continue;
    for (const resourceId of machine.resourceIds ?? []) appendValue(extractorsByResourceId, resourceId, machine);
  }
  return { recipesByOutputId: indexByOutput(recipes), extractorsByResourceId };
}
