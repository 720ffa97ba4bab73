import type { NameProblem } from '@model/names';

export type RefusalReason =
  | NameProblem
  | 'unknownEntity'
  | 'notNeighbor'
  | 'noLandNeighbor'
  | 'highestLevel'
  | 'onlyProvince'
  | 'onlyCommandery'
  | 'underWater'
  | 'notesTooLong'
  | 'seaLevelOutOfRange'
  | 'tooLittleLand'
  | 'countryFlooded';

/** Why the rules do not allow an edit. The interface has a translated message for each reason. */
export interface Refusal {
  reason: RefusalReason;
  /** The name of the entity that the reason is about. */
  entityName?: string;
}

interface EditRefusal extends Error {
  name: 'EditRefusal';
  refusal: Refusal;
}

export function createRefusalError(refusal: Refusal, message: string): EditRefusal {
  return Object.assign(new Error(message), { name: 'EditRefusal' as const, refusal });
}

/** The refusal that `error` carries, or undefined for any other thrown value. */
export function getRefusal(error: unknown): Refusal | undefined {
  const candidate = error as Partial<EditRefusal> | null | undefined;
  return candidate?.name === 'EditRefusal' ? candidate.refusal : undefined;
}
