// AsyncStorage as Android has it: a row over 2 MB is written, and can never be read.
export const storage = {
  rows: new Map(),
  isFull: false,
  reset() {
    storage.rows.clear();
    storage.isFull = false;
  },
  async getItem(key) {
    const text = storage.rows.get(key) ?? null;
    if (Buffer.byteLength(text ?? '') > 2 * 1024 * 1024)
      throw new Error('Row too big to fit into CursorWindow');
    return text;
  },
  async setItem(key, text) {
    if (storage.isFull) throw new Error('database or disk is full');
    storage.rows.set(key, text);
  },
};
