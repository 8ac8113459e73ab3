import { mapWithYields } from './mapWithYields';

afterEach(() => jest.restoreAllMocks());

it('keeps the order of the items', async () => {
  expect(await mapWithYields(['a', 'b'], async (item, index) => item + index)).toEqual([
    'a0',
    'b1',
  ]);
});

it('lets a timer run between slow items', async () => {
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => timeMs);
  const events = [];
  setTimeout(() => events.push('timer'), 0);
  await mapWithYields(['first', 'second'], (item) => {
    events.push(item);
    timeMs += 30;
  });
  expect(events).toEqual(['first', 'timer', 'second']);
});
