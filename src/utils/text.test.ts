import { truncateText } from './text';

it('drops an emoji that the maximum length would split', () => {
  expect(truncateText('Nhà🏠', 4)).toBe('Nhà');
});

it('keeps an emoji that ends at the maximum length', () => {
  expect(truncateText('Nhà🏠 A', 5)).toBe('Nhà🏠');
});
