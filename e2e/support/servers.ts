export const STUB_ENGINE_PORT = 8791;
export const FIXTURE_ENGINE_PORT = 8792;

/** `PREVIEW_URL` points the tests at a running `npm run dev` instead of a new export. */
export const STUB_ENGINE_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${STUB_ENGINE_PORT}`;
export const FIXTURE_ENGINE_URL =
  process.env.PREVIEW_URL ?? `http://127.0.0.1:${FIXTURE_ENGINE_PORT}`;
