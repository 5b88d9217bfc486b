/** In-memory `files` adapter. Without a queued file, `pickFile` behaves as a cancelled picker. */
export function createFakeFiles() {
  const queuedFiles = [];
  const sharedFiles = [];

  return {
    sharedFiles,

    /** Sets the result of the next `pickFile` call. `content` is a string or a Uint8Array. */
    queueFile({ name, content, size }) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      queuedFiles.push({
        name,
        size: size ?? bytes.length,
        readBytes: async () => Uint8Array.from(bytes),
      });
    },

    async pickFile() {
      return queuedFiles.shift() ?? null;
    },

    async shareFile(file) {
      sharedFiles.push(file);
    },

    async deleteSharedFiles() {
      sharedFiles.length = 0;
    },
  };
}
