import { build } from 'vite';
import { prepareTemplate } from '../../support/prepareTemplate';

export default async function () {
  const [dropTemplate] = await Promise.all([
    prepareTemplate(),
    build({ configFile: 'dev/vite.config.ts' }),
  ]);
  return dropTemplate;
}
