export const LANDMARK_KINDS = [
  'ruin',
  'castle',
  'tower',
  'cave',
  'temple',
  'battlefield',
  'lair',
] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

/** A point of interest that the user added. */
export interface Landmark {
  id: number;
  kind: LandmarkKind;
  name: string;
  x: number;
  y: number;
  note?: string;
  isSecret?: boolean;
}
