export function createMemoryFiles() {
  const contents = new Map();
  return {
    contents,
    async write(storagePath, bytes) {
      contents.set(storagePath, bytes);
    },
    list: async orgId =>
      [...contents.keys()].filter(key => key.startsWith(orgId)),
    read: async storagePath => contents.get(storagePath),
    async remove(storagePath) {
      contents.delete(storagePath);
    },
  };
}
