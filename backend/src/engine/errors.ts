/** The models directory lacks a file of the model for `source` to `target`. */
export class ModelNotInstalledError extends Error {
  override readonly name = 'ModelNotInstalledError';

  constructor(
    readonly source: string,
    readonly target: string,
  ) {
    super(`The ${source}-${target} model is not installed.`);
  }
}

/** The files of a model exist, but the runtime cannot load them. */
export class ModelLoadError extends Error {
  override readonly name = 'ModelLoadError';

  constructor(modelName: string, options?: ErrorOptions) {
    super(`The ${modelName} model failed to load.`, options);
  }
}

/** A worker crashed or timed out during a batch. It has no `cause`, which could quote the batch. */
export class WorkerFailedError extends Error {
  override readonly name = 'WorkerFailedError';

  constructor(modelName: string) {
    super(`A worker of the ${modelName} model crashed or timed out.`);
  }
}

/** The queued work would not complete within the request timeout. */
export class QueueFullError extends Error {
  override readonly name = 'QueueFullError';

  constructor() {
    super('The translation queue is full.');
  }
}
