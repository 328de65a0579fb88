import type { Files } from '../../src/data/device/device';

let lastDownload = '';

export const browserFiles: Files = {
  async share({ name, type, text }) {
    browserFiles.clear();
    lastDownload = URL.createObjectURL(new Blob([text], { type }));
    Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
  },

  pick: () =>
    new Promise((resolve) => {
      // In the document, or the browser may collect it while the chooser is open.
      const input = document.body.appendChild(
        Object.assign(document.createElement('input'), { type: 'file', hidden: true }),
      );
      input.onchange = input.oncancel = () => {
        resolve(input.files?.[0] ?? null);
        input.remove();
      };
      input.click();
    }),

  clear: () => URL.revokeObjectURL(lastDownload),
};
