import { worldPerTest } from '../../test/support/world';

const world = worldPerTest();

test('a moderator reads reports, flagged days and feedback, closes a report and resets a name', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ben.upload(250_000);
  await ada
    .post('/reports', { targetUserId: ben.id, reason: 'cheating', note: 'Too many' })
    .expect(200);
  await ada.post('/feedback', { kind: 'idea', text: 'More journeys' }).expect(200);

  const [report] = await world.db.rows('TABLE moderation.open_reports');
  expect(report).toMatchObject({ target_name: 'Ben', reporter_name: 'Ada', note: 'Too many' });
  expect(await world.db.rows('TABLE moderation.flagged_days')).toMatchObject([
    { display_name: 'Ben', steps: 250_000 },
  ]);
  expect(await world.db.rows('TABLE moderation.feedback')).toMatchObject([
    { kind: 'idea', text: 'More journeys' },
  ]);

  await world.db.rows('CALL moderation.reset_name($1)', [ben.id]);
  await world.db.rows(`CALL moderation.close_report($1, 'Name reset')`, [report.id]);
  expect((await ben.get('/me')).body.user.displayName).toMatch(/^Walker \d{4}$/);
  expect(await world.db.rows('TABLE moderation.open_reports')).toEqual([]);
  await expect(world.db.rows('CALL moderation.suspend($1)', [report.id])).rejects.toThrow(
    /no rows/,
  );
});

test('a suspended person is signed out, hidden and kept out until reinstated', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ada.befriend(ben);
  await Promise.all([ada.upload(100), ben.upload(9000)]);
  const bens = await ben.socket();
  const ranks = async () => (await ada.get('/rankings')).body.today.scopes;

  await world.db.rows('CALL moderation.suspend($1)', [ben.id]);
  expect(await bens.closed).toBe(4401);
  expect(await ranks()).toEqual({ friends: { rank: 1, of: 1 }, world: { rank: 1, of: 1 } });
  await expect(world.person('Ben')).rejects.toThrow(/403/);

  await world.db.rows('CALL moderation.reinstate($1)', [ben.id]);
  await (await world.person('Ben')).upload(9000);
  expect(await ranks()).toEqual({ friends: { rank: 2, of: 2 }, world: { rank: 2, of: 2 } });
});
