import type { Random } from '@generation/random';
import { cos, RADIANS_PER_DEGREE, sin } from '@model/portableMath';

/** x points to longitude 0 on the equator, y to 90° east, and z to the north pole. */
export type Vector = readonly [x: number, y: number, z: number];

/** A rotation, as the images of the x, y and z axes. */
export type Rotation = readonly [Vector, Vector, Vector];

export const NO_ROTATION: Rotation = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getCrossProduct(first: Vector, second: Vector): Vector {
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** `base + factor × addend`. */
export function addScaledVector(base: Vector, addend: Vector, factor: number): Vector {
  return [base[0] + addend[0] * factor, base[1] + addend[1] * factor, base[2] + addend[2] * factor];
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / Math.sqrt(getDotProduct(vector, vector)));
}

export function getDirection(lon: number, lat: number): Vector {
  const radius = cos(lat * RADIANS_PER_DEGREE);
  return [
    radius * cos(lon * RADIANS_PER_DEGREE),
    radius * sin(lon * RADIANS_PER_DEGREE),
    sin(lat * RADIANS_PER_DEGREE),
  ];
}

/** A unit vector, uniform over the sphere. */
export function pickDirection(random: Random): Vector {
  const z = random.nextInRange(-1, 1);
  const angle = random.nextInRange(0, 2 * Math.PI);
  const radius = Math.sqrt(1 - z * z);
  return [radius * cos(angle), radius * sin(angle), z];
}

export function pickRotation(random: Random): Rotation {
  const zAxis = pickDirection(random);
  const xAxis = normalizeVector(getCrossProduct(pickDirection(random), zAxis));
  return [xAxis, getCrossProduct(zAxis, xAxis), zAxis];
}

export function rotateVector([xAxis, yAxis, zAxis]: Rotation, [x, y, z]: Vector): Vector {
  return addScaledVector(addScaledVector(scaleVector(xAxis, x), yAxis, y), zAxis, z);
}

/** The rotation that applies `first` and then `second`. */
export function composeRotations(first: Rotation, second: Rotation): Rotation {
  return [
    rotateVector(second, first[0]),
    rotateVector(second, first[1]),
    rotateVector(second, first[2]),
  ];
}

/** Rodrigues' formula: the rotation about `spin` by its length in radians. */
export function createRotation(spin: Vector): Rotation {
  const angle = Math.sqrt(getDotProduct(spin, spin));
  const axis = normalizeVector(spin);
  const [sine, cosine] = [sin(angle), cos(angle)];
  const turnVector = (vector: Vector): Vector =>
    addScaledVector(
      addScaledVector(scaleVector(vector, cosine), getCrossProduct(axis, vector), sine),
      axis,
      getDotProduct(axis, vector) * (1 - cosine),
    );
  return [turnVector(NO_ROTATION[0]), turnVector(NO_ROTATION[1]), turnVector(NO_ROTATION[2])];
}
