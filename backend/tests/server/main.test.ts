import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request as createHttpRequest } from 'node:http';
import { join } from 'node:path';
import { json as readJson } from 'node:stream/consumers';
import { requestTranslation, startProxyProcess } from '../../../benchmarks/proxyProcess';
import { VALID_REQUEST } from '../support/createTestApp';
import {
  createModelsDirectory,
  FIXTURE_MODELS_DIRECTORY,
  registerCleanup,
} from '../support/fixtures';

async function startProxy(modelsDirectory = FIXTURE_MODELS_DIRECTORY) {
  const proxy = await startProxyProcess({ MODELS_DIRECTORY: modelsDirectory });
  registerCleanup(() => proxy.stop());
  return proxy;
}

describe('the production entry', () => {
  it('detects Arabic and translates it to French through English', async () => {
    const { url } = await startProxy();
    const request = { text: 'القطة نائمة.', source: 'auto', target: 'fr' };

    const response = await requestTranslation(url, request);

    expect(response).toMatchObject({ text: 'Le chat dort.', detectedLang: 'ar' });
  });

  it('exits and names the download command when no model is installed', async () => {
    await expect(startProxy(createModelsDirectory())).rejects.toThrow(
      /code 1: .*npm run models:download/,
    );
  });

  it('serves the other models when an Arabic model is corrupt', async () => {
    const modelsDirectory = createModelsDirectory(['ar-en', 'en-ar']);
    writeFileSync(join(modelsDirectory, 'ar-en/model.aren.intgemm.alphas.bin'), 'corrupt');
    const { url } = await startProxy(modelsDirectory);

    expect(await requestTranslation(url, VALID_REQUEST)).toMatchObject({ text: 'القطة نائمة.' });
  });

  it('completes a request in progress after SIGTERM, then exits with code 0', async () => {
    const proxy = await startProxy();
    const request = createHttpRequest(`${proxy.url}/translate`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');

    const exitCode = proxy.stop('SIGTERM');
    const [response] = await once(request.end(JSON.stringify(VALID_REQUEST)), 'response');

    expect(await readJson(response)).toMatchObject({ text: 'القطة نائمة.' });
    expect(await exitCode).toBe(0);
  });
});
