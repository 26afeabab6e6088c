import {buildFileName, formatFileSize, getDisplayName} from '.';

it.each([
  ['Amara & Jonas', 'Amara & Jonas.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['Menu\r\n"final"', 'Menu final.pdf'],
  ['菜单', '菜单.pdf'],
  ['///', 'File.pdf'],
])('turns %j into the file name %j', (text, expected) => {
  expect(buildFileName(text, 'pdf')).toBe(expected);
});

it('keeps a file name within 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName('🎉'.repeat(120), 'pptx'))).toBe(245);
});

it('drops only the extension from a picked name', () => {
  expect(getDisplayName('Menu v1.2.pdf')).toBe('Menu v1.2');
});

it.each([
  [12, '1 KB'],
  [839_680, '820 KB'],
  [1_258_291, '1.2 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
