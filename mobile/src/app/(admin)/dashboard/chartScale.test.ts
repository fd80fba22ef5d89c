import { listAxisTicks } from "@/src/app/(admin)/dashboard/chartScale";

test.each([
  [0, [0, 1]],
  [0.5, [0, 1]],
  [4, [0, 1, 2, 3, 4]],
  [4.5, [0, 2, 4, 6]],
  [20, [0, 5, 10, 15, 20]],
  [21, [0, 10, 20, 30]],
  [1234, [0, 500, 1000, 1500]],
])("listAxisTicks(%d) returns %j", (maxValue, expectedTicks) => {
  expect(listAxisTicks(maxValue)).toEqual(expectedTicks);
});
