import '@expo/metro-runtime';
import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const proxyUrl = process.env.EXPO_PUBLIC_API_URL;
if (!proxyUrl) throw new Error('EXPO_PUBLIC_API_URL must be the URL of the translation proxy');

registerApp(createDeviceServices(proxyUrl));
