/* eslint-env jest */
/** The paths of the files on the phone. */
const disk = new Set();

function take(path) {
  if (!disk.delete(path)) {
    throw new Error(`No such file: ${path}`);
  }
}

const blobUtil = {
  fs: {
    dirs: {DocumentDir: '/documents'},
    exists: async path => disk.has(path),
    unlink: async path => take(path),
    mv: async (from, to) => {
      take(from);
      disk.add(to);
    },
  },
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fetch: jest.fn(() => Promise.reject(new Error('No network'))),
};

const imageResizer = {
  createResizedImage: jest.fn(async uri => {
    const path = `${uri.replace('file://', '')}.resized`;
    disk.add(path);
    return {path};
  }),
};

module.exports = {disk, blobUtil, imageResizer};
