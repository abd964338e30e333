// react-native-blob-util publishes no mock. This one follows its iOS and Android source.
interface MockResponse {
  status?: number;
  headers?: Record<string, string>;
  writtenBytes?: number;
  outcome?: 'complete' | 'interrupted' | 'stalled';
}

/** Maps the path of each file to its size. */
export const mockFiles = new Map<string, number>();
export const mockDevice = { freeBytes: 0, response: {} as MockResponse };

export function resetBlobUtilMock() {
  mockFiles.clear();
  mockDevice.freeBytes = 1e9;
  mockDevice.response = {};
  jest.clearAllMocks();
}

function listEntries(directory: string) {
  return [...mockFiles]
    .filter(([path]) => path.startsWith(`${directory}/`))
    .map(([path, size]) => ({ filename: path.slice(directory.length + 1), size: String(size) }));
}

function startDownload(path: string) {
  const {
    status = 200,
    headers = { 'Content-Type': 'image/webp', 'Content-Length': '100' },
    writtenBytes = 100,
    outcome = 'complete',
  } = mockDevice.response;
  mockFiles.set(path, writtenBytes);

  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (outcome === 'complete') resolve({ info: () => ({ status, headers }) });
    if (outcome === 'interrupted') reject(new Error('Download interrupted.'));
  });
  return Object.assign(task, { cancel });
}

export const mockFetch = jest.fn();

export const blobUtilMock = {
  config: ({ path }) => ({ fetch: mockFetch.mockImplementation(() => startDownload(path)) }),
  ios: { excludeFromBackupKey: jest.fn() },
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    df: async () => ({ internal_free: String(mockDevice.freeBytes) }),
    exists: async path => mockFiles.has(path),
    mkdir: jest.fn(),
    ls: async directory => listEntries(directory).map(entry => entry.filename),
    lstat: async directory => listEntries(directory),
    stat: async path => ({ size: mockFiles.get(path) }),
    unlink: async path => mockFiles.delete(path),
    async mv(source, destination) {
      if (mockFiles.has(destination)) throw new Error(`${destination} already exists`);
      mockFiles.set(destination, mockFiles.get(source));
      mockFiles.delete(source);
    },
  },
};
