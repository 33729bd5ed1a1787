/** What every `SessionCache` does. `read(uri)` gives a finished file's bytes, or null when it is gone. */
export function sessionCacheContract({ test, expect }, cache, read) {
  async function stored(name, ...chunks) {
    const file = cache.create(name);
    for (const chunk of chunks) await file.append(chunk);
    return { file, uri: await file.finish() };
  }

  test('joins chunks in order, taking only the viewed part of a buffer', async () => {
    const frame = Uint8Array.of(9, 9, 3, 4, 9);
    const { uri } = await stored(
      '1.mp3',
      Uint8Array.of(1, 2),
      frame.subarray(2, 4),
    );
    expect([...(await read(uri))]).toEqual([1, 2, 3, 4]);
  });

  test('a name that is used again starts empty', async () => {
    await cache.create('2.mp3').append(Uint8Array.of(7, 7, 7));
    const { uri } = await stored('2.mp3', Uint8Array.of(1));
    expect([...(await read(uri))]).toEqual([1]);
  });

  test('removes one file, also twice, unfinished or never written', async () => {
    const [gone, kept] = [
      await stored('3.mp3', Uint8Array.of(1)),
      await stored('4.m4a', Uint8Array.of(2)),
    ];
    const unfinished = cache.create('5.mp3');
    await unfinished.append(Uint8Array.of(3));
    for (const file of [
      gone.file,
      gone.file,
      unfinished,
      cache.create('6.mp3'),
    ])
      await file.remove();
    expect(await read(gone.uri)).toBeNull();
    expect([...(await read(kept.uri))]).toEqual([2]);
  });

  test('a late chunk does not bring a removed file back', async () => {
    const file = cache.create('7.mp3');
    await file.remove();
    await expect(file.append(Uint8Array.of(1))).rejects.toThrow();
  });

  test('clears everything, also when empty, and works afterwards', async () => {
    const before = await stored('8.mp3', Uint8Array.of(1));
    await cache.clear();
    await cache.clear();
    expect(await read(before.uri)).toBeNull();
    const after = await stored('9.mp3', Uint8Array.of(2));
    expect([...(await read(after.uri))]).toEqual([2]);
    expect(cache.freeBytes()).toBeGreaterThan(0);
  });
}
