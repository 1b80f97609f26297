import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

type ExpoProject = 'mobile' | 'dev';

/** Starts the Expo CLI for `project`, with no outbound connection. */
export function startExpo(project: ExpoProject, args: string[], proxyUrl: string): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: resolve(__dirname, '..', project),
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_PUBLIC_API_URL: proxyUrl },
  });
}

export async function runExpo(
  project: ExpoProject,
  args: string[],
  proxyUrl: string,
): Promise<void> {
  const [exitCode] = await once(startExpo(project, args, proxyUrl), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args[0]} exited with status ${exitCode}`);
}
