import { aJpeg } from '../test/pictures';
import { isReceivingFile, scratchFiles, slowUpload } from '../test/slowUpload';
import { until } from '../test/until';
import { testDeployment } from './test/deployment';

const deployment = testDeployment();

describe('a server that can’t start', () => {
  it('names a missing setting', async () => {
    await expect(deployment.start({ mailFrom: undefined })).rejects.toThrow(
      'Exited with 1: Plumlet can’t start. Set MAIL_FROM.',
    );
  });

  it('names a media folder that it can’t write to', async () => {
    await expect(deployment.start({ mediaDir: __filename })).rejects.toThrow(
      'Can’t write to MEDIA_DIR',
    );
  });
});

describe('on SIGTERM', () => {
  async function halfwayThroughAnUpload(command) {
    const server = await deployment.start({}, command);
    const jpeg = await aJpeg();
    const upload = slowUpload(await server.anOwner());
    await upload.begin(jpeg.subarray(0, 200));
    await until(() => isReceivingFile(deployment.settings));
    return { server, finishUpload: () => upload.finish(jpeg.subarray(200)) };
  }

  const untilShuttingDown = ({ log }) => until(() => log.join().includes('shutting down'));

  it('`npm start` finishes a request in flight, and exits with 0', async () => {
    const { server, finishUpload } = await halfwayThroughAnUpload(['npm', 'start', '-w', 'server']);

    const exitCode = server.stop();
    await untilShuttingDown(server);

    expect(await finishUpload()).toMatchObject({ status: 200 });
    expect(await exitCode).toBe(0);
  });

  it('a second signal doesn’t cut that request short', async () => {
    const { server, finishUpload } = await halfwayThroughAnUpload();
    server.stop();
    await untilShuttingDown(server);

    const [, reply] = await Promise.all([server.stop(), finishUpload()]);

    expect(reply).toMatchObject({ status: 200 });
  });

  it('a stalled client doesn’t keep the server from ending cleanly', async () => {
    const { server } = await halfwayThroughAnUpload();

    expect(await server.stop()).toBe(0);
    expect(await scratchFiles(deployment.settings)).toEqual([]);
  });
});
