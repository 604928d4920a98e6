/** Keeps downloads as object URLs. Sharing a file saves it; shared text is kept in `sharedTexts`. */
export function createFilesStandIn({ apiUrl }) {
  const objectUrls = [];
  const sharedTexts = [];

  return {
    sharedTexts,

    async downloadFile({ path, headers }) {
      const response = await fetch(`${apiUrl}${path}`, { headers });
      const uri = URL.createObjectURL(await response.blob());
      objectUrls.push(uri);
      return { status: response.status, uri };
    },

    async shareFile({ uri, fileName }) {
      const link = document.createElement('a');
      Object.assign(link, { href: uri, download: fileName }).click();
    },

    async shareText(content) {
      sharedTexts.push(content);
    },

    async deleteDownloads() {
      objectUrls.splice(0).forEach(uri => URL.revokeObjectURL(uri));
    },
  };
}
