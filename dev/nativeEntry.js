import {DEV_API_URL} from './devApiUrl';
import {createNativePlatform} from '../src/platform/native/createNativePlatform';
import {registerApp} from '../src/registerApp';

// Babel inlines the variable when Metro builds the bundle.
const apiUrl = process.env.PREEN_API_URL ?? DEV_API_URL;

registerApp({platform: createNativePlatform({apiUrl}), apiUrl});
