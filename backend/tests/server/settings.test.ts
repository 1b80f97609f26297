import { resolve } from 'node:path';
import { readSettings } from '../../src/settings';

describe('readSettings', () => {
  it('defaults to loopback port 8787 and the models directory of the repository', () => {
    expect(readSettings({})).toMatchObject({
      host: '127.0.0.1',
      port: 8787,
      modelsDirectory: resolve(__dirname, '../../../models'),
    });
  });

  it('reads every variable', () => {
    const settings = readSettings({
      HOST: '::1',
      PORT: '9000',
      MODELS_DIRECTORY: 'weights',
      MODELS_BASE_URL: 'http://127.0.0.1:9001/mirror/',
      WORKER_COUNT: '3',
      MAX_LENGTH_FACTOR: '2.5',
      RATE_LIMIT_PER_MINUTE: '50',
      TRUSTED_PROXY_COUNT: '2',
    });

    expect(settings).toEqual({
      host: '::1',
      port: 9000,
      modelsDirectory: resolve('weights'),
      modelsBaseUrl: 'http://127.0.0.1:9001/mirror',
      workerCount: 3,
      maxLengthFactor: 2.5,
      rateLimitPerMinute: 50,
      trustedProxyCount: 2,
    });
  });

  it('treats an empty variable as unset', () => {
    expect(readSettings({ PORT: '', WORKER_COUNT: ' ' })).toEqual(readSettings({}));
  });

  it.each([
    ['PORT', '70000'],
    ['MODELS_BASE_URL', 'mirror'],
    ['WORKER_COUNT', '0'],
    ['WORKER_COUNT', '1.5'],
    ['MAX_LENGTH_FACTOR', '0.5'],
    ['RATE_LIMIT_PER_MINUTE', 'many'],
    ['TRUSTED_PROXY_COUNT', '-1'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(name);
  });
});
