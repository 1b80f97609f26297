// Echoes each batch, unless its first sentence names a failure.
import { parentPort } from 'node:worker_threads';

parentPort?.on('message', (sentences: string[]) => {
  const [command] = sentences;
  if (command === 'throw') throw new Error('Simulated crash');
  if (command === 'exit') process.exit(3);
  if (command === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  parentPort?.postMessage(sentences);
});
parentPort?.postMessage('loaded');
