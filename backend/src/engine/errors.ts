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
