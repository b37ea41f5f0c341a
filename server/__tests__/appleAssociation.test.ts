import { worldPerTest } from '../../test/support/world';

const world = worldPerTest();

test('the association file gives invite links, and nothing else, to the app', async () => {
  const { APPLE_TEAM_ID, APPLE_BUNDLE_ID } = world.parts.settings;
  const { body } = await world.nobody
    .get('/.well-known/apple-app-site-association')
    .expect(200)
    .expect('Content-Type', /^application\/json/);
  expect(body.applinks.details).toEqual([
    { appIDs: [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`], components: [{ '/': '/i/*' }] },
  ]);
});
