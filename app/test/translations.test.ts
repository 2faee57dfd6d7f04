import ar from '../translations/ar.json';
import en from '../translations/en.json';
import fr from '../translations/fr.json';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function textsOf(tree, path = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : textsOf(value, `${path}${key}.`),
  );
}

/** A plural form may spell its count out, so that one is left aside. */
function placeholdersOf(text) {
  return [...new Set(text.match(/\{\{(?!count)\w+\}\}/g))].sort();
}

const english = new Map(textsOf(en));

describe.each(Object.entries({en, fr, ar}))('%s', (language, tree) => {
  const texts = new Map(textsOf(tree));

  test('has every text, in every plural form of the language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories;
    const needed = [...english.keys()].flatMap(key =>
      PLURAL.test(key)
        ? forms.map(form => key.replace(PLURAL, `_${form}`))
        : key,
    );
    expect(new Set(texts.keys())).toEqual(new Set(needed));
  });

  test('has no empty text, and the placeholders of the English', () => {
    const faulty = [...texts].filter(([key, text]) => {
      const model =
        english.get(key) ?? english.get(key.replace(PLURAL, '_other'));
      return (
        !text.trim() ||
        placeholdersOf(text).join() !== placeholdersOf(model).join()
      );
    });
    expect(faulty).toEqual([]);
  });
});
