import { movedByM } from '@amblekin/core/rules/geo';

const HOME = { lat: 51.5072, lon: -0.1276 };

/** For Jest: someone who carries a `phonePerTest` phone about. */
export function strollerWith(phone) {
  let [position, strides] = [HOME, []];
  const stepsBetween = (fromMs, toMs) =>
    Math.round(strides.reduce((sum, [t, steps]) => sum + (t > fromMs && t <= toMs ? steps : 0), 0));
  beforeEach(() => {
    [position, strides] = [HOME, []];
    phone.state.stepsBetween = stepsBetween;
  });

  const stroller = {
    get recorder() {
      return phone.account.walks.recorder;
    },
    here: () => position,
    start: (isPrivate = false) => stroller.recorder.start({ isPrivate }),

    /** `fixAt(second)` changes that second's fix, or withholds it by returning null. */
    async go(
      seconds,
      { metres = seconds * 1.4, steps = metres / 0.75, heading = 0, fixAt = _second => ({}) } = {},
    ) {
      for (let second = 0; second < seconds; second++) {
        await phone.pass(1000);
        const strideM = metres / seconds;
        position = movedByM(position, strideM * Math.sin(heading), strideM * Math.cos(heading));
        strides.push([Date.now(), steps / seconds]);
        const { location, motion } = phone.state.access;
        const change = fixAt(second);
        if (location === 'granted' && change !== null)
          phone.signals.fix.emit({ ...position, t: Date.now(), accuracyM: 5, ...change });
        const sinceMs = stroller.recorder.state.getState().walk.span.fromMs;
        if (motion === 'granted' && steps && second % 3 === 0)
          phone.signals.steps.emit(stepsBetween(sinceMs, Date.now()));
      }
    },

    /** Time passes and steps are taken, while no code runs. */
    goSuspended(seconds, steps) {
      jest.setSystemTime(Date.now() + seconds * 1000);
      strides.push([Date.now(), steps]);
    },

    async finish() {
      const { archive } = phone.account.walks;
      const id = await stroller.recorder.finish();
      await phone.pass();
      return { ...(await archive.read(id)), route: await archive.route(id) };
    },

    /** A whole short walk round a corner. */
    async walk(isPrivate = false) {
      await stroller.start(isPrivate);
      await stroller.go(60);
      await stroller.go(30, { heading: Math.PI / 2 });
      return stroller.finish();
    },
  };
  return stroller;
}
