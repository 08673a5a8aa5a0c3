import { getBackoffDelay } from "./backoff";

afterEach(() => jest.mocked(Math.random).mockRestore());

test.each([
  [0, [1000, 2000, 4000, 30_000]],
  [1, [500, 1000, 2000, 15_000]],
])(
  "with a random draw of %d, the delay doubles up to its limit",
  (draw, expectedDelays) => {
    jest.spyOn(Math, "random").mockReturnValue(draw);

    expect([1, 2, 3, 2000].map(getBackoffDelay)).toEqual(expectedDelays);
  },
);
