import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

import sharp from 'sharp';

import { decodeImageFile } from '../cli/decodeImageFile';
import { getFixturePath, readExpectedLines } from './support/images';

function runCommand(...paths: string[]): SpawnSyncReturns<string> {
  const scriptPaths = [require.resolve('tsx/cli'), require.resolve('../cli/recognizeCommand')];
  return spawnSync(process.execPath, [...scriptPaths, ...paths], { encoding: 'utf8' });
}

describe('with a text file and an image', () => {
  const textPath = getFixturePath('bilingual-sign.txt');
  const imagePath = getFixturePath('bilingual-sign.jpg');
  let result: SpawnSyncReturns<string>;

  beforeAll(() => {
    result = runCommand(textPath, imagePath);
  });

  it('prints one JSON line for the image', () => {
    expect(JSON.parse(result.stdout)).toEqual({
      path: imagePath,
      text: readExpectedLines('bilingual-sign').join('\n'),
    });
  });

  it('fails with the name of the unreadable file', () => {
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`Cannot read image "${textPath}"`),
    });
  });
});

it('fails with its usage when it has no arguments', () => {
  expect(runCommand()).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage') });
});

it('decodes a large photo upright and downscaled', async () => {
  const photo = await sharp({
    create: { width: 3200, height: 400, channels: 3, background: 'white' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { width, height } = await decodeImageFile(photo);
  expect({ width, height }).toEqual({ width: 200, height: 1600 });
});

it('decodes transparent gray pixels as white', async () => {
  const png = await sharp({ create: { width: 1, height: 1, channels: 4, background: '#0000' } })
    .toColorspace('b-w')
    .png()
    .toBuffer();
  expect([...(await decodeImageFile(png)).data]).toEqual([255, 255, 255, 255]);
});
