import path from 'node:path';

import {build, preview} from 'vite';

import {prepareDemoTemplate} from './demoTemplate.js';
import {PROJECT_DIRECTORY} from './serverProcess.js';

export default async function setUpRun() {
  const viteConfig = {
    configFile: path.join(PROJECT_DIRECTORY, 'dev/vite.config.mjs'),
    logLevel: 'error',
  };
  const [templateName] = await Promise.all([
    prepareDemoTemplate(),
    build(viteConfig),
  ]);
  const previewServer = await preview({...viteConfig, preview: {port: 0}});

  // Workers inherit the environment.
  process.env.E2E_TEMPLATE_NAME = templateName;
  [process.env.E2E_PREVIEW_URL] = previewServer.resolvedUrls.local;
  return () => previewServer.close();
}
