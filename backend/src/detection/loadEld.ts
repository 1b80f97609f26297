export type Eld = (typeof import('eld/large'))['eld'];

/** eld is published only as an ES module, which CommonJS code must import dynamically. */
export async function loadEld(): Promise<Eld> {
  const { eld } = await import('eld/large');
  return eld;
}
