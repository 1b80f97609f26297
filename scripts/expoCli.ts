import { execFile, spawn, type ChildProcess, type ProcessEnvOptions } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

type ExpoProject = 'mobile' | 'dev';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

function createProcessOptions(project: ExpoProject, proxyUrl: string): ProcessEnvOptions {
  return {
    cwd: resolve(__dirname, '..', project),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_PUBLIC_API_URL: proxyUrl },
  };
}

/** Starts the Expo CLI for `project` in this terminal, with no outbound connection. */
export function startExpo(project: ExpoProject, args: string[], proxyUrl: string): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    ...createProcessOptions(project, proxyUrl),
    stdio: 'inherit',
  });
}

/** Runs the Expo CLI silently. On a failure, the error's message has its standard error. */
export async function runExpo(
  project: ExpoProject,
  args: string[],
  proxyUrl: string,
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, ...args],
    createProcessOptions(project, proxyUrl),
  );
}
