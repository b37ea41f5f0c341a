import { pickHome, putHome } from '@amblekin/core/contracts/places';
import { act, renderHook } from '@testing-library/react-native';
import { phonePerTest } from '../../test/support/testPhone';
import { AccountContext } from '../src/context/AccountContext';
import { useHomeCheck } from '../src/hooks/places';

const FIX = { lat: 53.80049, lon: -1.54951, t: 0, accuracyM: 20 };
const choices = ['Leeds', 'Pudsey'].map(city => ({
  city,
  county: null,
  state: 'England',
  country: 'United Kingdom',
  ticket: city,
}));

const phone = phonePerTest();

async function showCheck(currentFix) {
  await phone.signIn();
  phone.device.location.currentFix = currentFix;
  phone.api.answer(putHome, ({ user }) => ({ user: { ...user, homeCity: 'Leeds' }, choices }));
  return renderHook(useHomeCheck, {
    wrapper: ({ children }) => <AccountContext value={phone.account}>{children}</AccountContext>,
  });
}

test('the phone keeps the names, and not the position', async () => {
  const { result } = await showCheck(async () => FIX);
  await act(result.current.check);
  await phone.pass(5000);
  expect(phone.api.sentTo(putHome).map(({ body }) => body)).toEqual([{ lat: 53.8, lon: -1.55 }]);
  const saved = [...phone.state.disk.values()].join();
  expect(saved).toContain('Leeds');
  expect(saved).not.toMatch(/53\.8|-1\.5/);
});

test('a fix that comes after the person has left is not sent', async () => {
  const { result, unmount } = await showCheck(
    () => new Promise(resolve => setTimeout(resolve, 8000, FIX)),
  );
  await act(async () => void result.current.check());
  expect(result.current.progress.stage).toBe('checking');
  unmount();
  await phone.pass(10_000);
  expect(phone.api.sentTo(putHome)).toEqual([]);
});

test.each([-1, 3000])('a fix with an accuracy of %d m is not sent', async accuracyM => {
  const { result } = await showCheck(async () => ({ ...FIX, accuracyM }));
  await act(result.current.check);
  expect(result.current.progress.setback.title).toBe('Your position didn’t come through');
  expect(phone.api.sentTo(putHome)).toEqual([]);
});

test('a refused pick or check changes nothing', async () => {
  const { result } = await showCheck(async () => FIX);
  await act(result.current.check);
  phone.api.refuse(pickHome, 'conflict');
  await expect(result.current.pick(choices[1])).rejects.toThrow();
  expect(result.current.progress.chosen.city).toBe('Leeds');

  phone.api.refuse(putHome, 'too-fast');
  await act(result.current.check);
  expect(result.current.progress.setback.advice).toMatch(/Too many tries/);
  expect(phone.account.profile.state.getState().homeCity).toBe('Leeds');
});
