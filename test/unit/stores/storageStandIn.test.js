import { createStorageStandIn } from '../../standIns/storage';

// The durability tests mean something only if the stand-in can lose data as the platforms do.

const MEBIBYTE = 1024 * 1024;
const LONG_VALUE = 'x'.repeat(1025);

describe('on Android', () => {
  test('a value over 2 MB is written, and its next read throws', async () => {
    const storage = createStorageStandIn({ platform: 'android' });
    await storage.setItem('key', 'x'.repeat(2 * MEBIBYTE + 1));

    await expect(storage.getItem('key')).rejects.toThrow('CursorWindow');
  });

  test('a write past 6 MB in all is rejected', async () => {
    const value = 'x'.repeat(2 * MEBIBYTE);
    const storage = createStorageStandIn({
      platform: 'android',
      entries: { first: value, second: value, third: value },
    });

    await expect(storage.setItem('fourth', 'x')).rejects.toThrow('full');
  });
});

describe('on iOS', () => {
  let storage;

  beforeEach(() => {
    storage = createStorageStandIn({ platform: 'ios', entries: { key: LONG_VALUE } });
  });

  test.each([
    ['short replacement loses the old value', 'x'.repeat(1024), null],
    ['long replacement keeps the old value', 'y'.repeat(1025), LONG_VALUE],
  ])('a kill during a %s', async (_name, replacement, expected) => {
    storage.killAtWrite(0);
    await expect(storage.setItem('key', replacement)).rejects.toThrow('killed');

    expect(await storage.restartProcess().getItem('key')).toBe(expected);
  });

  describe('after a failed read', () => {
    beforeEach(async () => {
      storage.failReads({ count: 1 });
      await expect(storage.getItem('key')).rejects.toThrow('read failure');
    });

    test('the key reads as null', async () => {
      expect(await storage.getItem('key')).toBeNull();
    });

    test('the next process reads the value', async () => {
      expect(await storage.restartProcess().getItem('key')).toBe(LONG_VALUE);
    });

    test('a short write of another key loses the value for good', async () => {
      await storage.setItem('other', 'short');

      expect(await storage.restartProcess().getItem('key')).toBeNull();
    });
  });
});

test.each([
  [false, 'old'],
  [true, 'new'],
])('a failed write with isPersisted %s leaves the %s value', async (isPersisted, expected) => {
  const storage = createStorageStandIn({ entries: { key: 'old' } });
  storage.failWrites({ isPersisted });
  await expect(storage.setItem('key', 'new')).rejects.toThrow('write failure');

  expect(await storage.getItem('key')).toBe(expected);
});
