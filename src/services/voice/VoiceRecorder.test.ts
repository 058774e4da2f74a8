import { sharedServer } from '../../../server/test/testServer';
import { TestMicrophone } from '../test/audioStandIns';
import { TestPhone } from '../test/TestPhone';
import { VoiceRecorder } from './VoiceRecorder';

const server = sharedServer();

let microphone, recorder;
beforeEach(async () => {
  const phone = await new TestPhone(server.url).register();
  microphone = new TestMicrophone(phone.folder);
  recorder = new VoiceRecorder(microphone, phone.account.takes);
});

const nextReading = () => new Promise((resolve) => recorder.live.subscribe(resolve));

async function hear(reading) {
  await nextReading();
  microphone.hear(reading);
  await nextReading();
}

it('keeps the 2:10 before a call', async () => {
  const take = recorder.record();
  await hear({ durationMs: 130_000 });

  microphone.hear({ isRecording: false, durationMs: 0 });

  expect(await take).toMatchObject({
    stopReason: 'interrupted',
    recording: { durationMs: 130_000 },
  });
});

it('stops by itself at five minutes', async () => {
  const take = recorder.record();

  await hear({ durationMs: 300_040 });

  expect(await take).toMatchObject({ stopReason: 'full', recording: { durationMs: 300_000 } });
});

it('carries on after a pause', async () => {
  const take = recorder.record();
  await hear({ durationMs: 2_000 });
  recorder.setPaused(true);
  await nextReading();

  recorder.setPaused(false);
  await hear({ durationMs: 5_000 });
  recorder.stop();

  expect(await take).toMatchObject({ stopReason: 'stopped', recording: { durationMs: 5_000 } });
});

it('draws the waveform from what it heard', async () => {
  microphone.hear({ decibels: -160 });
  const take = recorder.record();
  await hear({ durationMs: 1_000, decibels: -6 });

  recorder.stop();

  const { waveform } = (await take).recording;
  expect(waveform.at(0)).toBe(0);
  expect(waveform.at(-1)).toBe(1);
});

it('refuses a take that was stopped as it started', async () => {
  const take = recorder.record();

  recorder.stop();

  await expect(take).rejects.toThrow('too short');
});
