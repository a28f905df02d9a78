import { INTERFACE_LANGUAGES, namespaces } from "./resources";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenCatalogue(catalogue, prefix = "") {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function listKeys(catalogue) {
  const keys = flattenCatalogue(catalogue).map(([key]) => key.replace(PLURAL_SUFFIX, "_plural"));
  return [...new Set(keys)].sort();
}

function listPlaceholders(catalogue) {
  return Object.fromEntries(
    flattenCatalogue(catalogue)
      .filter(([key]) => key.endsWith("_other") || !PLURAL_SUFFIX.test(key))
      .map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()]),
  );
}

describe.each(Object.entries(namespaces))("namespace %s", (_name, catalogues) => {
  describe.each(INTERFACE_LANGUAGES)("language %s", (language) => {
    test("has the English keys", () => {
      expect(listKeys(catalogues[language])).toEqual(listKeys(catalogues.en));
    });

    test("has the English placeholders", () => {
      expect(listPlaceholders(catalogues[language])).toEqual(listPlaceholders(catalogues.en));
    });

    test("has a plural form for every count up to 100", () => {
      const keys = flattenCatalogue(catalogues[language]).map(([key]) => key);
      const rules = new Intl.PluralRules(language);
      const forms = new Set(Array.from({ length: 101 }, (_, count) => rules.select(count)));
      const expectedKeys = keys
        .filter((key) => key.endsWith("_other"))
        .flatMap((key) => [...forms].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

      expect(keys).toEqual(expect.arrayContaining(expectedKeys));
    });
  });
});
