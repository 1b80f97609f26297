import { basename } from 'node:path';
import { getModelName } from '../../src/models/modelFiles';
import { ALL_PAIRS, MODEL_MANIFEST } from '../../src/models/modelManifest';

const FILE_LISTS = Object.values(MODEL_MANIFEST).map((files = []) => files);

describe('the model manifest', () => {
  it("has exactly the models of the app's language table", () => {
    expect(Object.keys(MODEL_MANIFEST).sort()).toEqual(ALL_PAIRS.map(getModelName).sort());
  });

  it('covers 53 languages to and from English', () => {
    expect(FILE_LISTS).toHaveLength(2 * 53);
  });

  it('names the files of each model by the roles that the engine looks for', () => {
    const roleLists = FILE_LISTS.map((files) =>
      files.map(({ path }) => basename(path).split('.')[0]).join(' '),
    );

    expect(new Set(roleLists)).toEqual(new Set(['model vocab', 'model srcvocab trgvocab']));
  });

  it('pins the SHA-256 of every file', () => {
    expect(FILE_LISTS.flat().filter(({ sha256 }) => !/^[0-9a-f]{64}$/.test(sha256))).toEqual([]);
  });
});
