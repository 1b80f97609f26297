import { File } from 'expo-file-system';

export async function readDataUrl(uri: string): Promise<string> {
  const file = new File(uri);
  return `data:${file.type};base64,${await file.base64()}`;
}
