/** Returns a controller that also aborts when `parentSignal` does. */
export function createChildController(parentSignal: AbortSignal): AbortController {
  const controller = new AbortController();
  if (parentSignal.aborted) controller.abort();
  else parentSignal.addEventListener('abort', () => controller.abort());
  return controller;
}
