import {createTransliterator} from './transliterator';

it.each([
  'Inés Muñoz',
  'Łukasz Søren',
  'Nguyễn Thị Hồng',
  'Ελένη Παπαδοπούλου',
  'Наталья Їжакевич',
  'Şükrü Işık',
])('prints %s unchanged', name => {
  const {toPrintableText, transliterations} = createTransliterator();

  expect(toPrintableText(name)).toBe(name);
  expect(transliterations.size).toBe(0);
});

it.each([
  ['王小明', 'WangXiaoMing'],
  ['Ana 🎉', 'Ana'],
  ['🎉', '?'],
])('prints %s as %s and reports it', (original, printed) => {
  const {toPrintableText, transliterations} = createTransliterator();

  expect(toPrintableText(original)).toBe(printed);
  expect([...transliterations]).toEqual([[original, printed]]);
});

it('composes combining accents and removes control characters without a report', () => {
  const {toPrintableText, transliterations} = createTransliterator();

  expect(toPrintableText('E\u0301mile\u000B\u200ELaurent')).toBe(
    'Émile Laurent',
  );
  expect(transliterations.size).toBe(0);
});
