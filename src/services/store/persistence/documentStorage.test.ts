import { z } from 'zod';

import { createMemoryStorage } from '../../../../dev/testing/memoryStorage';
import { createDocumentStorage } from './documentStorage';

function setUpStorage() {
  const storage = createMemoryStorage();
  return { storage, documents: createDocumentStorage(storage, 'test/') };
}

it('stores a document with its format version', async () => {
  const { storage, documents } = setUpStorage();
  await documents.write('a', [1]);
  expect([...storage.values]).toEqual([['test/a', '{"formatVersion":1,"value":[1]}']]);
});

it('splits a large document into values under 1 MB', async () => {
  const { storage, documents } = setUpStorage();
  await documents.write('a', 'ử'.repeat(1_000_000));
  const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(await documents.read('a', z.string())).toHaveLength(1_000_000);
});

it('keeps emoji intact when each value passes through UTF-8', async () => {
  const { storage, documents } = setUpStorage();
  const text = '🚪'.repeat(200_000);
  await documents.write('a', text);
  for (const [key, value] of storage.values) storage.values.set(key, Buffer.from(value).toString());
  expect((await documents.read('a', z.string())) === text).toBe(true);
});

it('removes the parts of a large document', async () => {
  const { storage, documents } = setUpStorage();
  await documents.write('a', 'x'.repeat(700_000));
  await documents.write('ab', 1);
  await documents.remove(['a']);
  expect([...storage.values.keys()]).toEqual(['test/ab']);
});

it('reads a large document with a missing part as null', async () => {
  const { storage, documents } = setUpStorage();
  await documents.write('a', 'x'.repeat(700_000));
  storage.values.delete('test/a#1');
  expect(await documents.read('a', z.string())).toBeNull();
});

it.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['another format version', '{"formatVersion":2,"value":"text"}'],
  ['another shape', '{"formatVersion":1,"value":5}'],
])('reads %s as null', async (_name, text) => {
  const { storage, documents } = setUpStorage();
  storage.values.set('test/a', text);
  expect(await documents.read('a', z.string())).toBeNull();
});
