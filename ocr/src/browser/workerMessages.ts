import type { ColorImage, RecognizedPage } from '../types';

export interface WorkerRequest {
  requestId: number;
  image: ColorImage;
}

export type WorkerResponse =
  { requestId: number; page: RecognizedPage } | { requestId: number; errorMessage: string };
