import { detectVoiceActivity } from "./voice-activity";

const hold = (level, count) => Array.from({ length: count }, () => level);

test.each([
  ["silence", hold(0, 40), "waiting"],
  ["steady noise", hold(0.5, 40), "waiting"],
  ["steady noise after the recorder's startup", [...hold(0, 4), ...hold(0.5, 40)], "waiting"],
  ["a click", [...hold(0.1, 10), 0.9, ...hold(0.1, 20)], "waiting"],
  ["speech", [...hold(0.1, 10), ...hold(0.7, 10)], "speaking"],
  ["a pause between words", [...hold(0.7, 10), ...hold(0.1, 8)], "speaking"],
  ["speech from the first level, then silence", [...hold(0.7, 10), ...hold(0.1, 11)], "ended"],
  ["speech in a noisy room", [...hold(0.5, 10), ...hold(0.8, 10), ...hold(0.5, 11)], "ended"],
  ["distant voices after speech", [...hold(0, 10), ...hold(0.9, 10), ...hold(0.3, 11)], "ended"],
])("%s is classified", (_name, levels, expected) => {
  expect(detectVoiceActivity(levels)).toBe(expected);
});
