import { until } from './until';

export const listingFor = (sessionId, port = 8471) => ({
  sessionId,
  address: { host: '192.168.1.20', port },
});

/** What every `SessionDirectory` does. `createPair` gives a host's and a guest's, on one network. */
export function directoryContract({ test, expect }, createPair) {
  function scenario(name, run) {
    test(name, async () => {
      const { host, guest } = await createPair();
      const cancels = [];
      function browse() {
        const lists = [];
        const cancel = guest.browse((listings) => lists.push(listings));
        cancels.push(cancel);
        const sees = (...listings) =>
          until(() => expect(lists.at(-1)).toEqual(listings));
        return { lists, cancel, sees };
      }
      try {
        await run(host, browse);
      } finally {
        host.stop();
        for (const cancel of cancels) cancel();
      }
    });
  }

  scenario(
    'reports an empty list, then a session, then its end',
    async (host, browse) => {
      const list = browse();
      await list.sees();
      host.publish(listingFor('party'));
      await list.sees(listingFor('party'));
      host.stop();
      await list.sees();
    },
  );

  scenario('finds a session that began earlier', async (host, browse) => {
    host.publish(listingFor('party'));
    await browse().sees(listingFor('party'));
  });

  scenario('a new listing replaces the one before', async (host, browse) => {
    const list = browse();
    host.publish(listingFor('first'));
    host.publish(listingFor('second'));
    await list.sees(listingFor('second'));
    host.publish(listingFor('second', 9000));
    await list.sees(listingFor('second', 9000));
  });

  scenario('cancelling one browser leaves the other', async (host, browse) => {
    const [cancelled, kept] = [browse(), browse()];
    await cancelled.sees();
    cancelled.cancel();
    host.publish(listingFor('party'));
    await kept.sees(listingFor('party'));
    expect(cancelled.lists.flat()).toEqual([]);
  });
}
