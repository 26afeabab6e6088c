import {createFrameFilter} from '.';

function filterFrames(frames) {
  const isFirstFrame = createFrameFilter();
  return frames.map(([content, now]) => isFirstFrame(content, now));
}

it('passes one frame of a code that stays in view', () => {
  expect(
    filterFrames([
      ['a', 0],
      ['a', 2000],
      ['a', 4000],
      ['a', 6000],
    ]),
  ).toEqual([true, false, false, false]);
});

it('passes a code again after 3 s out of view', () => {
  expect(
    filterFrames([
      ['a', 0],
      ['a', 3000],
    ]),
  ).toEqual([true, true]);
});

it('passes each of two alternating codes once', () => {
  expect(
    filterFrames([
      ['a', 0],
      ['b', 30],
      ['a', 60],
      ['b', 90],
    ]),
  ).toEqual([true, true, false, false]);
});

it('passes a code after the clock is set back', () => {
  expect(
    filterFrames([
      ['a', 3_600_000],
      ['a', 0],
    ]),
  ).toEqual([true, true]);
});
