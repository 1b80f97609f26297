import '@expo/metro-runtime';
import { registerApp } from '@mafhoom/mobile/src/registerApp';
import { createPreviewServices } from './src/preview/createPreviewServices';

// An exported preview is served by the proxy itself.
registerApp(createPreviewServices(process.env.EXPO_PUBLIC_API_URL || window.location.origin));
