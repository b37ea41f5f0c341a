import { tsImport } from 'tsx/esm/api';

// Loaded outside Jest's transform, because the migration runner is an ES module.
export default async function () {
  // A zone with clock changes, and the same one on every machine.
  process.env.TZ = 'Europe/London';
  const { prepareTemplate } = await tsImport('./prepareTemplate.ts', import.meta.url);
  globalThis.dropTemplate = await prepareTemplate();
}
