import { dragRegion, MIN_CROP_FRACTION } from "./crop-region";

const region = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

test("a corner drag leaves the opposite corner in place", () => {
  expect(dragRegion(region, { x: "min", y: "max" }, { x: 0.125, y: 0.125 })).toEqual({
    x: 0.375,
    y: 0.25,
    width: 0.375,
    height: 0.625,
  });
});

test("a move stops at the edge of the photo", () => {
  expect(dragRegion(region, { x: "both", y: "both" }, { x: 2, y: -2 })).toEqual({
    ...region,
    x: 0.5,
    y: 0,
  });
});

test("a corner cannot cross the opposite one", () => {
  expect(dragRegion(region, { x: "max", y: "max" }, { x: -2, y: 0 }).width).toBe(MIN_CROP_FRACTION);
});
