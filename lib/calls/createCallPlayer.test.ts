import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createCallPlayer } from "./createCallPlayer";

const MALLARD = { id: "mallard", asset: 1, title: "Mallard", artist: "A" } as const;
const GADWALL = { id: "gadwall", asset: 2, title: "Gadwall", artist: "B" } as const;

/** Like expo-audio's phone players, this one stays at the end of a finished call and will not play from there. */
function setUp(setMode = async (_mode) => {}) {
  const speaker = { mode: undefined, asset: undefined, sounding: false, ended: false, lockScreen: undefined, at: 0 };
  const heard = [];
  let listener;
  const report = () => listener({ playing: speaker.sounding, currentTime: speaker.at, didJustFinish: speaker.ended });
  const createPlayer = vi.fn(() => ({
    addListener: (_event, one) => (listener = one),
    replace: (asset) => Object.assign(speaker, { asset, ended: false, at: 0 }),
    setActiveForLockScreen: (active, metadata) => (speaker.lockScreen = active ? metadata.title : undefined),
    pause: () => (speaker.sounding = false),
    play() {
      speaker.sounding = !speaker.ended;
      if (speaker.sounding) heard.push({ asset: speaker.asset, from: speaker.at, mode: speaker.mode });
    },
  }));
  const onFailure = vi.fn();
  const player = createCallPlayer({
    setMode: (mode) => setMode(mode).then(() => void (speaker.mode = mode)),
    createPlayer,
    onFailure,
  });
  const happen = (change) => (Object.assign(speaker, change), report());
  return { ...player, state: player.useStore.getState, speaker, heard, happen, createPlayer, onFailure };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("failure case 2: the audio session", () => {
  test("the first call plays despite the silent switch and holds the lock screen", async () => {
    const { toggle, heard, speaker } = setUp();
    await toggle(MALLARD);
    const mode = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: "doNotMix" };
    expect(heard).toEqual([{ asset: 1, from: 0, mode }]);
    expect(speaker.lockScreen).toBe("Mallard");
  });

  test("a second call stops the first", async () => {
    const { toggle, state, speaker, happen, createPlayer } = setUp();
    await toggle(MALLARD);
    happen({ at: 3 });
    await toggle(GADWALL);
    expect(createPlayer).toHaveBeenCalledTimes(1);
    expect(speaker).toMatchObject({ asset: 2, sounding: true, lockScreen: "Gadwall" });
    expect(state()).toEqual({ id: "gadwall", playing: true, seconds: 0 });
  });

  test("a finished call does not loop, and plays again from its start", async () => {
    const { toggle, state, heard, happen, speaker } = setUp();
    await toggle(MALLARD);
    happen({ at: 9, sounding: false, ended: true });
    expect(state().playing).toBe(false);
    expect(speaker.lockScreen).toBeUndefined();
    expect(heard).toHaveLength(1);
    await toggle(MALLARD);
    expect(heard.map(({ from }) => from)).toEqual([0, 0]);
  });

  test("a pause from the lock screen shows, and the call resumes where it was", async () => {
    const { toggle, state, heard, happen } = setUp();
    await toggle(MALLARD);
    happen({ at: 2 });
    happen({ sounding: false });
    expect(state()).toEqual({ id: "mallard", playing: false, seconds: 2 });
    await toggle(MALLARD);
    expect(heard.at(-1).from).toBe(2);
  });

  test("of presses made while the audio mode is being set, the last wins", async () => {
    const twice = setUp();
    await Promise.all([twice.toggle(MALLARD), twice.toggle(MALLARD)]);
    expect(twice.heard).toEqual([]);
    const two = setUp();
    await Promise.all([two.toggle(MALLARD), two.toggle(GADWALL)]);
    expect(two.heard.map(({ asset }) => asset)).toEqual([2]);
  });

  test("a refused audio session says so, and the next press tries again", async () => {
    const setMode = vi.fn().mockRejectedValueOnce(new Error("busy")).mockResolvedValue(undefined);
    const { toggle, state, heard, onFailure } = setUp(setMode);
    await toggle(MALLARD);
    expect(onFailure).toHaveBeenCalledTimes(1);
    expect(state().playing).toBe(false);
    await toggle(MALLARD);
    expect(heard[0].mode).toBeDefined();
  });

  test("a call that never starts says so, and one that starts does not", async () => {
    const { toggle, state, happen, onFailure } = setUp();
    await toggle(MALLARD);
    vi.runAllTimers();
    expect(state().playing).toBe(false);
    await toggle(MALLARD);
    happen({ at: 0.2 });
    vi.runAllTimers();
    expect(onFailure).toHaveBeenCalledTimes(1);
  });
});
