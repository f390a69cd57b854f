import { downloadCsv } from './csvExportService';

const REQUEST = { requestId: 'request-1', spaceId: 'space-1' };
const CURSOR = { time: 1, id: 'event-3' };

function setUpDownload({ isCancelled = false } = {}) {
  const callFunction = jest.fn(async (_name, { cursor }) =>
    cursor === CURSOR
      ? { csv: 'd\n', rowCount: 1, totalRowCount: null, nextCursor: null }
      : { csv: 'a\nb\nc\n', rowCount: 3, totalRowCount: 4, nextCursor: CURSOR }
  );
  const onProgress = jest.fn();
  const download = downloadCsv({ callFunction }, 'exportAccessLog', REQUEST, {
    onProgress,
    isCancelled: () => isCancelled,
  });
  return { download, callFunction, onProgress };
}

describe('downloadCsv', () => {
  it('joins the pages in order', async () => {
    expect(await setUpDownload().download).toBe('a\nb\nc\nd\n');
  });

  it('reports the fraction of rows received', async () => {
    const { download, onProgress } = setUpDownload();

    await download;

    expect(onProgress.mock.calls).toEqual([[0.75]]);
  });

  it('stops without a partial file when cancelled', async () => {
    const { download, callFunction } = setUpDownload({ isCancelled: true });

    expect(await download).toBeNull();
    expect(callFunction).toHaveBeenCalledTimes(1);
  });
});
