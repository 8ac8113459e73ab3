import { fetchFilePreview } from './libraryApi';

it('refuses a file over 5 MB without reading it', async () => {
  const pickedFile = { sizeBytes: 5 * 1024 * 1024 + 1, readText: jest.fn() };
  await expect(fetchFilePreview(null, pickedFile)).rejects.toMatchObject({
    problem: { code: 'tooLarge' },
  });
  expect(pickedFile.readText).not.toHaveBeenCalled();
});
