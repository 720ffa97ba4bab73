export interface SkiaObject {
  dispose: () => void;
}

/** Owns Skia objects, whose memory the garbage collector frees late or, on CanvasKit, never. */
export interface Disposables {
  /** Takes ownership of `object`. Throws if the Skia factory that made it returned null. */
  track: <Tracked extends SkiaObject>(object: Tracked | null) => Tracked;
  dispose: () => void;
}

export function createDisposables(): Disposables {
  const objects: SkiaObject[] = [];
  return {
    track: (object) => {
      if (!object) throw new Error('A Skia factory returned null');
      objects.push(object);
      return object;
    },
    dispose: () => {
      while (objects.length > 0) objects.pop()?.dispose();
    },
  };
}

/** Disposes what `run` tracks as soon as it returns or throws. */
export function withDisposables<Result>(run: (track: Disposables['track']) => Result): Result {
  const { track, dispose } = createDisposables();
  try {
    return run(track);
  } finally {
    dispose();
  }
}

/** Disposes what `run` tracks as soon as its promise settles. */
export async function withDisposablesAsync<Result>(
  run: (track: Disposables['track']) => Promise<Result>,
): Promise<Result> {
  const { track, dispose } = createDisposables();
  try {
    return await run(track);
  } finally {
    dispose();
  }
}
