import { readFileSync } from 'node:fs';
import { runCommand } from '@mafhoom/backend/runCommand';
import { exportPhoneBundles } from './phoneBundles';

const ENTRY_SOURCE = '/mobile/index.tsx';
const FORBIDDEN_SOURCE =
  /^\/(dev|backend|e2e)\/|^\/(mobile|common|ocr)\/(.+\/)?tests\/|\/node_modules\/(msw|hono|react-native-web)\//;

runCommand(async () => {
  for (const { platform, bundlePath } of await exportPhoneBundles()) {
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(`${bundlePath}.map`, 'utf8'),
    );
    // Without this check, a change of the path format would make FORBIDDEN_SOURCE match nothing.
    if (!sources.includes(ENTRY_SOURCE))
      throw new Error(`The ${platform} bundle lacks ${ENTRY_SOURCE}`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/, backend/ or tests`);
  }
});
