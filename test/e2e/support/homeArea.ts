export const standAt = (phone, point) =>
  phone.control(
    (handset, at) =>
      handset.legs.follow({
        name: 'Standing',
        loops: false,
        points: [0, 1].map(s => ({ ...at, s })),
      }),
    point,
  );

export async function reachHomeStep(phone) {
  await phone.signInAs('Robin');
  for (const step of [1, 2]) {
    await phone.role('img', `Step ${step} of 4`).waitFor();
    await phone.tap('Skip');
  }
  await phone.heading('Find your home area').waitFor();
}

export async function openHomeArea(phone) {
  await phone.tab('You');
  await phone.tap(/^Home area,/);
}
