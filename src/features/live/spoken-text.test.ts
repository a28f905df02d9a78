import { convertToSpeech } from "./spoken-text";

test.each([
  ["citation marks", "Water weekly. [1] Less in winter [2][3].", "Water weekly. Less in winter."],
  ["a URL", "Read more at https://plants.example/care?a=1.", "Read more at."],
  ["a link's target", "See [the guide](https://plants.example).", "See the guide."],
  ["Markdown syntax", "- **Pliers**\n- `Wax`", "Pliers\nWax"],
])("speech omits %s", (_name, markdown, expected) => {
  expect(convertToSpeech(markdown)).toBe(expected);
});
