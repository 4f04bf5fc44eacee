import {createNativePlatform} from './src/platform/native/createNativePlatform';
import {registerApp} from './src/registerApp';

// Babel inlines the variable when the bundle is built.
const apiUrl = process.env.PREEN_API_URL;

registerApp({platform: createNativePlatform({apiUrl}), apiUrl});
